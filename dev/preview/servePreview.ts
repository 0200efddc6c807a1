import { startDevEndpoint } from 'dev/devEndpoint';
import { createViteConfig } from 'dev/preview/viteConfig';

/** Serves the preview as one bundle, which automated runs load faster, on free loopback ports. */
export async function servePreviewBundle(): Promise<{ url: string; close: () => Promise<void> }> {
  // Keeps React's warnings in the bundle, and the fake model's answers in the app.
  Object.assign(process.env, { NODE_ENV: 'development', MODEL_BASE_URL: '' });
  const { build, preview } = await import('vite');
  const endpoint = await startDevEndpoint();
  const config = createViteConfig(endpoint);
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  return {
    url: String(server.resolvedUrls?.local[0]),
    close: async () => {
      await server.close();
      await endpoint.close();
    },
  };
}
