import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';

import { EndpointError } from './endpointError';
import type { ModelClient } from './modelClient';

export type ModelConfig = {
  baseUrl: string;
  modelName: string;
  apiKey?: string;
  maxTokens?: number;
};

const DEFAULT_MAX_TOKENS = 4096;
const MAX_RESPONSE_BYTES = 4 * 1024 * 1024;
// Above zero, so that a retry does not reproduce the same invalid output.
const TEMPERATURE = 0.2;
const CONTEXT_OVERFLOW_PATTERN = /context[ _](?:size|length|window)|maximum model length/i;

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullable() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.array(choiceSchema) });

function createStatusError({ status, data }: AxiosResponse<unknown>): EndpointError {
  if (status === 413 || CONTEXT_OVERFLOW_PATTERN.test(JSON.stringify(data))) {
    return new EndpointError('context_exceeded', "The prompt exceeds the model's context size");
  }
  if (status === 429 || status >= 500) {
    return new EndpointError('model_unavailable', `The model server returned status=${status}`);
  }
  return new EndpointError(
    'model_rejected_request',
    `The model server returned status=${status}; check MODEL_BASE_URL, MODEL_NAME and MODEL_API_KEY`,
  );
}

function getCompletionText(response: AxiosResponse<unknown>, maxTokens: number): string {
  if (response.status !== 200) {
    throw createStatusError(response);
  }
  const choice = completionSchema.safeParse(response.data).data?.choices[0];
  if (choice?.finish_reason === 'length') {
    throw new EndpointError(
      'invalid_model_output',
      `The model output was truncated at MODEL_MAX_TOKENS=${maxTokens} or at the context size`,
    );
  }
  if (!choice?.message.content) {
    throw new EndpointError('invalid_model_output', 'The model response has no message content');
  }
  return choice.message.content;
}

export function createChatCompletionsClient(config: ModelConfig): ModelClient {
  const { baseUrl, modelName, apiKey, maxTokens = DEFAULT_MAX_TOKENS } = config;
  const httpClient = axios.create({
    baseURL: baseUrl,
    headers: { 'Content-Type': 'application/json', Authorization: apiKey && `Bearer ${apiKey}` },
    maxContentLength: MAX_RESPONSE_BYTES,
    // Transcripts go to baseUrl and to no other host.
    maxRedirects: 0,
    proxy: false,
    validateStatus: null,
  });

  return {
    modelName,
    async createCompletion({ systemPrompt, userPrompt, outputSchema }, signal) {
      const body = {
        model: modelName,
        messages: [
          { role: 'system', content: systemPrompt },
          { role: 'user', content: userPrompt },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'meeting_analysis', strict: true, schema: outputSchema },
        },
        max_tokens: maxTokens,
        temperature: TEMPERATURE,
      };
      // axios deep-copies an object body, including the schema, but sends a Buffer as it is.
      const data = Buffer.from(JSON.stringify(body));
      const response = await httpClient.post('/chat/completions', data, { signal }).catch(error => {
        // An axios error holds the request body and the API key, so only its code is kept.
        throw new EndpointError(
          'model_unavailable',
          `The model request failed: code=${error.code}`,
        );
      });
      return getCompletionText(response, maxTokens);
    },
  };
}
