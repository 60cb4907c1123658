// Gradle and Xcode run this from the project's root before they build a release.
const { existsSync, readFileSync } = require('node:fs');
const { parseEnv } = require('node:util');

const HTTPS_ADDRESS = /^https:\/\/[\w.-]+(:\d+)?(\/[\w.~-]+)*$/;
const COMMENT_AFTER_VALUE = /^[^#\n]*=.*#/m;

const problemsOf = text => {
  const settings = parseEnv(text);
  const known = parseEnv(readFileSync('.env.example', 'utf8'));
  return [
    !HTTPS_ADDRESS.test(settings.API_URL) &&
      'API_URL must be an https:// address with no slash at its end.',
    COMMENT_AFTER_VALUE.test(text) &&
      'A comment needs a line of its own, or it becomes part of the value.',
    ...Object.keys(settings)
      .filter(name => !(name in known))
      .map(
        name =>
          `${name} is not a setting of the app. Remove it: anyone can read this file's values from a release.`,
      ),
  ].filter(Boolean);
};

// react-native-config chooses its file in the same way.
const file = process.env.ENVFILE || '.env';
const problems = existsSync(file)
  ? problemsOf(readFileSync(file, 'utf8'))
  : ['The file is missing. Copy .env.example and fill it in.'];

for (const problem of problems) {
  console.error(`error: ${file}: ${problem}`);
  process.exitCode = 1;
}
