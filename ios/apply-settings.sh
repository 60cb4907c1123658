#!/bin/bash
# An Xcode build phase. It edits the built app's Info.plist, not the one in the repository.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."
plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

version=$("$NODE_BINARY" --print "require('./package.json').version")
plutil -replace CFBundleShortVersionString -string "$version" "$plist"

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the local API speak plain HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
else
  "$NODE_BINARY" release/checkSettings.js
fi
