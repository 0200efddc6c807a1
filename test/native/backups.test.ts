import {
  ANDROID_MANIFEST_PATH,
  findCaptures,
  INFO_PLIST_PATH,
  readProjectFile,
} from 'test/native/projectFiles';

describe('Android', () => {
  test.each([
    'android:allowBackup="false"',
    'android:fullBackupContent="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ])('the manifest sets %s', attribute => {
    expect(readProjectFile(ANDROID_MANIFEST_PATH)).toContain(attribute);
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes app storage', tagName => {
    const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    const [section = ''] = findCaptures(rules, new RegExp(`<${tagName}>(.*)</${tagName}>`, 'gs'));

    expect(findCaptures(section, /<exclude domain="(\w+)" path="\."/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });
});

describe('iOS', () => {
  const appDelegate = readProjectFile('ios/Kimari/AppDelegate.swift');

  test('Info.plist places the database in Application Support', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).toMatch(
      /<key>RNNitroSQLite_DatabaseLocation<\/key>\s*<string>ApplicationSupport</,
    );
  });

  test('nitro-sqlite reads its location from Info.plist', () => {
    expect(readProjectFile('node_modules/react-native-nitro-sqlite/ios/OnLoad.mm')).toMatch(
      /@"RNNitroSQLite_DatabaseLocation".*@"ApplicationSupport"/s,
    );
  });

  test('AppDelegate excludes Application Support', () => {
    expect(appDelegate).toMatch(
      /\.applicationSupportDirectory[^}]*isExcludedFromBackup = true[^}]*setResourceValues/,
    );
  });

  test('AppDelegate applies the exclusion first at launch', () => {
    expect(appDelegate).toMatch(
      /didFinishLaunchingWithOptions[^{]*\{\s*excludeApplicationSupportFromBackup\(\)/,
    );
  });
});
