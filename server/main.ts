import { createChatCompletionsClient } from './chatCompletionsClient';
import { readServerConfig } from './config';
import { createServer } from './createServer';

async function startServer(): Promise<void> {
  const { host, port, model, ...options } = readServerConfig(process.env);
  const server = await createServer({
    ...options,
    modelClient: createChatCompletionsClient(model),
  });
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      server.log.info({ signal }, 'Closing after the requests in flight');
      void server.close();
    });
  }
  await server.listen({ host, port });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
