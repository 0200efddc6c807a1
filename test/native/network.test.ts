import {
  ANDROID_MANIFEST_PATH,
  findCaptures,
  INFO_PLIST_PATH,
  readProjectFile,
  XCODE_PROJECT_PATH,
} from 'test/native/projectFiles';

test.each([
  [ANDROID_MANIFEST_PATH, false],
  ['android/app/src/debug/AndroidManifest.xml', true],
])('%s sets usesCleartextTraffic=%s', (manifestPath, expected) => {
  expect(readProjectFile(manifestPath)).toContain(`android:usesCleartextTraffic="${expected}"`);
});

test('no network security config overrides usesCleartextTraffic', () => {
  expect(readProjectFile(ANDROID_MANIFEST_PATH)).not.toContain('networkSecurityConfig');
});

test('Info.plist has no App Transport Security exception', () => {
  expect(readProjectFile(INFO_PLIST_PATH).replace(/\s/g, '')).toContain(
    '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
  );
});

test('Xcode edits App Transport Security only in the Debug configuration', () => {
  const project = readProjectFile(XCODE_PROJECT_PATH);
  const [debugBranch = ''] = findCaptures(
    project,
    /if \[ \\"\$CONFIGURATION\\" = \\"Debug\\" \]; then(.*?)\\nfi/g,
  );

  expect(debugBranch).toContain('NSAppTransportSecurity.NSAllowsLocalNetworking');
  expect(project.replace(debugBranch, '')).not.toContain('NSAppTransportSecurity');
});

test('iOS caches no request on disk', () => {
  expect(readProjectFile('ios/Kimari/AppDelegate.swift')).toMatch(
    /URLCache\.shared = URLCache\(.*diskCapacity: 0\b/,
  );
});
