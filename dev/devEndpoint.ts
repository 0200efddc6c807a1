import { DEV_ANALYSIS_TOKEN } from 'dev/devToken';
import { createFakeModel } from 'dev/fakes/fakeModel';
import { createChatCompletionsClient } from 'server/chatCompletionsClient';
import { readModelConfig } from 'server/config';
import { createServer } from 'server/createServer';

export type DevEndpoint = {
  url: string;
  modelName: string;
  isFakeModel: boolean;
  close: () => Promise<void>;
};

/** Starts the real endpoint on the model at MODEL_BASE_URL, or else on the fake model. */
export async function startDevEndpoint({
  host = '127.0.0.1',
  port = 0,
} = {}): Promise<DevEndpoint> {
  const isFakeModel = !process.env.MODEL_BASE_URL;
  const modelClient = isFakeModel
    ? createFakeModel()
    : createChatCompletionsClient(readModelConfig(process.env));
  const server = await createServer({
    modelClient,
    analysisToken: DEV_ANALYSIS_TOKEN,
    logger: false,
    // A replay sends hours of requests within seconds.
    rateLimitPerMinute: Number.MAX_SAFE_INTEGER,
  });
  const url = await server.listen({ host, port });
  return { url, modelName: modelClient.modelName, isFakeModel, close: () => server.close() };
}
