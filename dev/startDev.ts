import { startDevEndpoint } from 'dev/devEndpoint';
import { createViteConfig } from 'dev/preview/viteConfig';
import { runCommand } from 'dev/runCommand';

const DEFAULT_ENDPOINT_PORT = 8787;

runCommand(async () => {
  const { createServer } = await import('vite');
  const { default: getPort } = await import('get-port');
  const port = await getPort({ port: DEFAULT_ENDPOINT_PORT });
  const endpoint = await startDevEndpoint({ host: process.env.HOST, port });
  const preview = await (await createServer(createViteConfig(endpoint))).listen();
  console.log(`Kimari preview:    ${preview.resolvedUrls?.local[0]}`);
  console.log(`Analysis endpoint: ${endpoint.url} (model: ${endpoint.modelName})`);
});
