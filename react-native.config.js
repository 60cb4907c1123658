module.exports = {
  dependencies: {
    // Its ML Kit reports to Google, which only Android can prevent. iOS reads codes by itself.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
