import { execFileSync } from 'node:child_process';

import {
  findCaptures,
  hasProjectFile,
  INFO_PLIST_PATH,
  PROJECT_DIRECTORY,
  readProjectFile,
  XCODE_PROJECT_PATH,
} from 'test/native/projectFiles';

const TEMPLATE_PATTERN =
  /hello.?world|com\.example|org\.name|@generated|splashscreen_logo|expo\.modules\.updates/i;

const appGradle = readProjectFile('android/app/build.gradle');
const xcodeProject = readProjectFile(XCODE_PROJECT_PATH);

test('no native file contains a template name or a generator marker', () => {
  const filePaths = execFileSync('git', ['ls-files', 'ios', 'android'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  })
    .trim()
    .split('\n');

  expect(
    filePaths.filter(filePath => TEMPLATE_PATTERN.test(filePath + readProjectFile(filePath))),
  ).toEqual([]);
});

test('both projects have the id app.kimari', () => {
  expect([
    ...findCaptures(appGradle, /applicationId '(.*)'/g),
    ...findCaptures(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g),
  ]).toEqual(['app.kimari', 'app.kimari', 'app.kimari']);
});

test('both projects have the version in package.json', () => {
  const { version } = JSON.parse(readProjectFile('package.json'));

  expect([
    ...findCaptures(appGradle, /versionName "(.*)"/g),
    ...findCaptures(xcodeProject, /MARKETING_VERSION = (.*);/g),
  ]).toEqual([version, version, version]);
});

test('an Android release build uses only the release signing config', () => {
  expect(findCaptures(appGradle, /signingConfig (?:= )?(.*)/g)).toEqual([
    "signingConfigs.findByName('release')",
  ]);
});

test('Android registers the font family that the UI names', () => {
  expect(readProjectFile('android/app/src/main/java/app/kimari/MainApplication.kt')).toContain(
    'addCustomFont(this, "Plus Jakarta Sans", R.font.plus_jakarta_sans)',
  );
});

describe.each([
  [400, 'PlusJakartaSans-Regular.ttf', 'plus_jakarta_sans_regular'],
  [500, 'PlusJakartaSans-Medium.ttf', 'plus_jakarta_sans_medium'],
  [600, 'PlusJakartaSans-SemiBold.ttf', 'plus_jakarta_sans_semi_bold'],
  [700, 'PlusJakartaSans-Bold.ttf', 'plus_jakarta_sans_bold'],
])('font weight %i', (weight, fileName, resourceName) => {
  test('ships on iOS', () => {
    expect(hasProjectFile(`assets/fonts/${fileName}`)).toBe(true);
    expect(xcodeProject).toContain(`${fileName} in Resources */,`);
    expect(readProjectFile(INFO_PLIST_PATH)).toContain(`<string>${fileName}</string>`);
  });

  test('ships on Android', () => {
    expect(hasProjectFile(`android/app/src/main/res/font/${resourceName}.ttf`)).toBe(true);
    expect(readProjectFile('android/app/src/main/res/font/plus_jakarta_sans.xml')).toMatch(
      new RegExp(`"@font/${resourceName}".*fontWeight="${weight}"`),
    );
  });
});
