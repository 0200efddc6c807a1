import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const INFO_PLIST_PATH = 'ios/Kimari/Info.plist';
export const XCODE_PROJECT_PATH = 'ios/Kimari.xcodeproj/project.pbxproj';

export function hasProjectFile(relativePath: string) {
  return existsSync(path.join(PROJECT_DIRECTORY, relativePath));
}

export function readProjectFile(relativePath: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

/** Returns the first capture group of each match of `pattern`, which needs the `g` flag. */
export function findCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]!);
}

/** Returns the manifests of the installed packages that Gradle merges into a release build. */
export function readLibraryManifests() {
  return Object.keys(JSON.parse(readProjectFile('package-lock.json')).packages)
    .map(packagePath => `${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter(hasProjectFile)
    .map(readProjectFile);
}
