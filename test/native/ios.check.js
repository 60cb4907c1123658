import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { parse as parsePbxproj } from '@bacons/xcode/json';
import { APP_ID } from '@neven/domain/records/entitlement';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import sharp from 'sharp';
import { readJson, readText } from './project.js';

const APP = 'ios/Neven';
const ICON_FONTS =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const info = plist.parse(readText(`${APP}/Info.plist`));
const { objects } = parsePbxproj(readText(`${APP}.xcodeproj/project.pbxproj`));
const lookUp = id => objects[id];
const target = Object.values(objects).find(
  ({ isa }) => isa === 'PBXNativeTarget',
);
const phases = target.buildPhases.map(lookUp);
const settingsOf = configuration =>
  lookUp(target.buildConfigurationList)
    .buildConfigurations.map(lookUp)
    .find(({ name }) => name === configuration).buildSettings;
const resources = phases
  .find(({ isa }) => isa === 'PBXResourcesBuildPhase')
  .files.map(id => lookUp(lookUp(id).fileRef))
  .flatMap(file => file.children?.map(lookUp) ?? file)
  .map(({ path }) => path);

const reasonsIn = language => {
  const path = `Neven/${language}.lproj/InfoPlist.strings`;
  assert.ok(resources.includes(path));
  return Object.fromEntries(
    readText(`ios/${path}`)
      .trim()
      .split('\n')
      .map(line => line.match(/^"(\w+)" = "([^"]+)";$/).slice(1)),
  );
};

const picturesOf = set => {
  const folder = `${APP}/Images.xcassets/${set}`;
  return Promise.all(
    readJson(`${folder}/Contents.json`).images.map(({ filename }) =>
      sharp(`${folder}/${filename}`).metadata(),
    ),
  );
};

test('every file that Xcode copies exists', () => {
  assert.deepEqual(
    resources.filter(path => !existsSync(join('ios', path))),
    [],
  );
});

test('iOS gives each permission a reason, in Bulgarian and English', () => {
  const keys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(keys, [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of keys) {
    assert.equal(reasonsIn('bg')[key], info[key]);
    assert.match(info[key], /^Невен /);
    assert.match(reasonsIn('en')[key], /^Neven /);
  }
});

test("iOS has the app's name, fonts and light theme", () => {
  const lato = readdirSync('assets/fonts');
  assert.equal(info.CFBundleDisplayName, readJson('app.json').displayName);
  assert.equal(settingsOf('Release').PRODUCT_BUNDLE_IDENTIFIER, APP_ID);
  assert.equal(info.UIUserInterfaceStyle, 'Light');
  assert.deepEqual(info.UIAppFonts, [...lato, ...readdirSync(ICON_FONTS)]);
  assert.deepEqual(
    resources.filter(path => path.endsWith('.ttf')).map(path => basename(path)),
    lato,
  );
});

test('the iOS icon is one that the App Store takes, and the launch screen has its picture', async () => {
  const [{ width, height, hasAlpha }] = await picturesOf('AppIcon.appiconset');
  assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);

  const storyboard = readText(
    `${APP}/${info.UILaunchStoryboardName}.storyboard`,
  );
  const [, name, points] = storyboard.match(
    /<image name="(\w+)" width="(\d+)"/,
  );
  assert.equal(XMLValidator.validate(storyboard), true);
  assert.deepEqual(
    (await picturesOf(`${name}.imageset`)).map(
      picture => picture.width / points,
    ),
    [2, 3],
  );
});

test('the privacy manifest ships, and links only the e-mail address to a person', () => {
  const privacy = plist.parse(readText(`${APP}/PrivacyInfo.xcprivacy`));
  const typesThatAre = quality =>
    privacy.NSPrivacyCollectedDataTypes.filter(
      entry => entry[`NSPrivacyCollectedDataType${quality}`],
    ).map(entry => entry.NSPrivacyCollectedDataType);
  assert.ok(resources.includes('Neven/PrivacyInfo.xcprivacy'));
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(typesThatAre('Tracking'), []);
  assert.deepEqual(typesThatAre('Linked'), [
    'NSPrivacyCollectedDataTypeEmailAddress',
  ]);
});

test('iOS takes its folders out of backups before the app starts', () => {
  assert.match(
    readText(`${APP}/AppDelegate.swift`),
    /excludeRecordsFromBackups\(\).*startReactNative.*isExcludedFromBackup = true.*\.applicationSupportDirectory, \.documentDirectory/s,
  );
});

test('an iOS release has its own entry, checked settings and no plain HTTP', () => {
  assert.equal(settingsOf('Release').ENTRY_FILE, 'index.js');
  // Without a source map, Hermes puts its debugging tables in the bytecode.
  assert.ok(settingsOf('Release').SOURCEMAP_FILE);
  assert.ok(
    phases.some(({ shellScript }) =>
      shellScript?.includes('apply-settings.sh'),
    ),
  );
  assert.deepEqual(Object.values(info.NSAppTransportSecurity), [false, false]);
});

test('an iOS debug build loads the development entry', () => {
  assert.equal(settingsOf('Debug').ENTRY_FILE, 'dev/phone/index.js');
  assert.match(
    readText(`${APP}/AppDelegate.swift`),
    /#if DEBUG\n.*forBundleRoot: "dev\/phone\/index"/,
  );
});

test("iOS takes Yandex's Lite SDK", () => {
  assert.match(readText('ios/Podfile'), /^ENV\['USE_YANDEX_MAPS_LITE'\] = '1'/);
});
