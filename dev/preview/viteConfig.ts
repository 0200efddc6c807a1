import path from 'node:path';

import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

import type { DevEndpoint } from 'dev/devEndpoint';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'].flatMap(extension => [
  `.web${extension}`,
  extension,
]);
const WORKLET_LIBRARIES =
  /node_modules\/react-native-(?:gesture-handler|keyboard-controller|reanimated|worklets)\//;
const WORKLET_USAGE = /['"]worklet['"]|useAnimated|useDerivedValue/;

/** React Native libraries publish JSX in .js files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    const isCandidate = !filename.includes('node_modules') || WORKLET_LIBRARIES.test(filename);
    if (!isCandidate || !WORKLET_USAGE.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
};

export function createViteConfig(endpoint: DevEndpoint): InlineConfig {
  const reactNativeGlobals = {
    __DEV__: String(process.env.NODE_ENV !== 'production'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    configFile: false,
    root: __dirname,
    logLevel: 'error',
    plugins: [workletsPlugin],
    define: {
      ...reactNativeGlobals,
      'import.meta.env.MODEL_NAME': JSON.stringify(endpoint.isFakeModel ? '' : endpoint.modelName),
    },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
      // Without `jsnext:main`, moment and its locales resolve to the same copy.
      mainFields: ['browser', 'module', 'main'],
      tsconfigPaths: true,
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define: reactNativeGlobals },
      },
    },
    build: {
      minify: false,

      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: {
      host: '127.0.0.1',
      proxy: { '/v1': endpoint.url },
      fs: { allow: [path.resolve(__dirname, '../..')] },
    },
  };
}
