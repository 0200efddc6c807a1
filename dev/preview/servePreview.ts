import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startDevEndpoint } from 'dev/devEndpoint';
import { createViteConfig } from 'dev/preview/viteConfig';

/**
 * Serves the page in `root` as one bundle, which automated runs load faster, on free loopback
 * ports and always with the fake model. The default `nodeEnv` keeps React's warnings.
 */
export async function servePreviewBundle({
  root = __dirname,
  nodeEnv = 'development',
  headers = {},
} = {}): Promise<{ url: string; close: () => Promise<void> }> {
  Object.assign(process.env, { NODE_ENV: nodeEnv, MODEL_BASE_URL: '' });
  const { build, mergeConfig, preview } = await import('vite');
  const endpoint = await startDevEndpoint();
  const outDir = await mkdtemp(path.join(tmpdir(), 'kimari-preview-'));
  const config = mergeConfig(createViteConfig(endpoint), {
    root,
    build: { outDir },
    preview: { port: 0, headers },
  });
  await build(config);
  const server = await preview(config);
  return {
    url: String(server.resolvedUrls?.local[0]),
    close: async () => {
      await server.close();
      await endpoint.close();
      await rm(outDir, { recursive: true });
    },
  };
}
