import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { test } from 'node:test';
import { APP_ID } from '@neven/domain/records/entitlement';
import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import { NATIVE_LIBRARIES, readJson, readText } from './project.js';

const MAIN = 'android/app/src/main';
const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BILLING',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag =>
    ['uses-permission', 'service', 'style', 'string'].includes(tag),
});
const parseXml = text => parser.parse(text, true);
const readXml = path => parseXml(readText(`${MAIN}/${path}`));
const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter(path => path.endsWith(ending))
    .map(path => join(folder, path));

const { manifest } = readXml('AndroidManifest.xml');
const { application, 'uses-permission': permissions } = manifest;
const gradle = readText('android/app/build.gradle');

const manifestsOf = library => {
  const folder = `node_modules/${library}/android`;
  return [
    ...filesIn(`${folder}/src/main`, 'AndroidManifest.xml').map(readText),
    ...filesIn(folder, '.aar').map(path =>
      strFromU8(unzipSync(readFileSync(path))['AndroidManifest.xml']),
    ),
  ].map(text => parseXml(text).manifest);
};

test('Android asks only for the permissions that the app uses', () => {
  assert.deepEqual(
    permissions
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name.split('.').at(-1))
      .sort(),
    PERMISSIONS,
  );
});

test("each permission in a library's manifest is either ours or removed", () => {
  const merged = NATIVE_LIBRARIES.flatMap(manifestsOf)
    .flatMap(library => library['uses-permission'] ?? [])
    .map(({ name }) => name);
  assert.ok(merged.includes('android.permission.SCHEDULE_EXACT_ALARM'));
  assert.deepEqual(
    merged.filter(name => !permissions.some(ours => ours.name === name)),
    [],
  );
});

test("ML Kit's way of sending metrics is removed", () => {
  const discovery = application.service.find(({ name }) =>
    name.endsWith('.TransportBackendDiscovery'),
  );
  assert.equal(discovery.node, 'remove');
});

test('no record goes to an Android backup or to a new phone', () => {
  assert.equal(application.allowBackup, 'false');
  const rules = readXml(`res/${application.dataExtractionRules.slice(1)}.xml`)[
    'data-extraction-rules'
  ];
  for (const way of ['cloud-backup', 'device-transfer']) {
    assert.deepEqual(rules[way], {
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
        domain => ({ domain, path: '.' }),
      ),
    });
  }
});

test('every Android resource that is named exists', () => {
  const files = filesIn(`${MAIN}/res`, '.xml');
  const defined = files.flatMap(path => {
    const { resources } = parseXml(readText(path));
    return resources
      ? Object.entries(resources).flatMap(([type, entries]) =>
          [entries].flat().map(({ name }) => `@${type}/${name}`),
        )
      : `@${basename(dirname(path)).split('-')[0]}/${basename(path, '.xml')}`;
  });
  const named = [
    `@drawable/${readText('native/reminders.js').match(/smallIcon: '(\w+)'/)[1]}`,
    // Those that begin with abc_ are AppCompat's.
    ...[...files, `${MAIN}/AndroidManifest.xml`].flatMap(
      path => readText(path).match(/@\w+\/(?!abc_)\w+/g) ?? [],
    ),
  ];
  assert.deepEqual(
    named.filter(name => !defined.includes(name)),
    [],
  );
});

test("Android has the app's name, icon, fonts and light theme", () => {
  assert.deepEqual(readXml('res/values/strings.xml').resources.string, [
    { name: 'app_name', '#text': readJson('app.json').displayName },
  ]);
  assert.deepEqual(
    Object.keys(readXml('res/mipmap-anydpi/ic_launcher.xml')['adaptive-icon']),
    ['background', 'foreground', 'monochrome'],
  );
  assert.match(
    readXml('res/values/styles.xml').resources.style[0].parent,
    /\.Light\./,
  );
  assert.ok(gradle.includes(`applicationId "${APP_ID}"`));
  assert.ok(gradle.includes('assets.srcDir "../../assets"'));
});

test('an Android release has its own key and entry, checked settings and no plain HTTP', () => {
  assert.match(gradle, /release \{\s+signingConfig signingConfigs\.release/);
  assert.match(gradle, /"preReleaseBuild".*dependsOn checkReleaseSettings/);
  assert.ok(gradle.includes('entryFile = file("../../index.js")'));
  assert.ok(gradle.includes('/dotenv.gradle'));
  // React Native's Gradle plugin sets this to false for a release.
  assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
  assert.equal(application.networkSecurityConfig, undefined);
});

test('an Android debug build loads the development entry', () => {
  assert.match(
    readText(filesIn(MAIN, 'MainApplication.kt')[0]),
    /jsMainModulePath = "dev\/phone\/index"/,
  );
});

test("Android takes Yandex's Lite SDK, and the version that it needs", () => {
  const root = readText('android/build.gradle');
  assert.match(root, /minSdkVersion = 26\b/);
  assert.match(root, /useYandexMapsLite = true/);
});
