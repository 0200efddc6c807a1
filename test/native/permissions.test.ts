import {
  ANDROID_MANIFEST_PATH,
  findCaptures,
  INFO_PLIST_PATH,
  readLibraryManifests,
  readProjectFile,
} from 'test/native/projectFiles';

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;
const REMOVED_PERMISSION_PATTERN =
  /<uses-permission[^>]*android:name="([^"]+)"[^>]*tools:node="remove"/g;
const USAGE_DESCRIPTION_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

describe('Android', () => {
  const appManifest = readProjectFile(ANDROID_MANIFEST_PATH);
  const libraryPermissions = findCaptures(readLibraryManifests().join('\n'), PERMISSION_PATTERN);
  const removedPermissions = findCaptures(appManifest, REMOVED_PERMISSION_PATTERN);

  test('the merged manifest has only the permissions in use', () => {
    const mergedPermissions = [
      ...findCaptures(appManifest, PERMISSION_PATTERN),
      ...libraryPermissions,
    ].filter(permission => !removedPermissions.includes(permission));

    expect([...new Set(mergedPermissions)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test('a library declares each removed permission', () => {
    expect(libraryPermissions).toEqual(expect.arrayContaining(removedPermissions));
  });

  test('the manifest queries recognition services', () => {
    expect(appManifest).toMatch(/<queries>.*"android.speech.RecognitionService".*<\/queries>/s);
  });
});

describe('iOS', () => {
  const infoPlist = readProjectFile(INFO_PLIST_PATH);

  test('Info.plist has only the usage descriptions in use', () => {
    expect(findCaptures(infoPlist, /<key>(\w+UsageDescription)</g)).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test.each(['en', 'ja'])('%s.lproj has each usage description', language => {
    const strings = readProjectFile(`ios/Kimari/${language}.lproj/InfoPlist.strings`);

    expect(findCaptures(strings, /^"(\w+)" = "[^"]+";$/gm)).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test('the Podfile compiles only the permission handlers in use', () => {
    expect(readProjectFile('ios/Podfile')).toContain(
      "setup_permissions(['Microphone', 'SpeechRecognition'])",
    );
  });

  test('Info.plist declares no background mode', () => {
    expect(infoPlist).not.toContain('UIBackgroundModes');
  });
});
