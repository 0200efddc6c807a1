import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { findForbiddenModules } from 'dev/bundle/forbiddenModules';

export const BUNDLE_PLATFORMS = ['ios', 'android'] as const;
type BundlePlatform = (typeof BUNDLE_PLATFORMS)[number];

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

// react-native depends on hermes-compiler, and the native builds run the same binary.
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

async function runExecutable(executablePath: string, commandArguments: string[]): Promise<void> {
  await promisify(execFile)(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}

/**
 * Bundles index.js into build/<platform>/ as the native release builds do, compiles it
 * and returns the bytecode size in bytes. Throws if it contains a module from dev/, test/ or server/.
 */
export async function buildReleaseBundle(platform: BundlePlatform): Promise<number> {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'main.hbc');

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  await runExecutable(process.execPath, [
    require.resolve('expo/bin/cli'),
    'export:embed',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const forbiddenModules = findForbiddenModules(sources, PROJECT_DIRECTORY);
  if (forbiddenModules.length > 0) {
    throw new Error(
      `Release bundle contains non-production modules: platform=${platform} modules=${forbiddenModules.join(',')}`,
    );
  }

  await runExecutable(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}
