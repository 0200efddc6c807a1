import { z } from 'zod';

import type { ModelConfig } from './chatCompletionsClient';
import type { ServerOptions } from './createServer';

type Environment = Record<string, string | undefined>;

type ServerConfig = Omit<ServerOptions, 'modelClient' | 'logger'> & {
  host: string;
  port: number;
  model: ModelConfig;
};

const requiredSchema = z.string('is required');
const positiveIntegerSchema = z
  .string()
  .regex(/^[1-9]\d{0,8}$/, 'must be an integer from 1 to 999999999')
  .transform(Number);
const proxyAddressSchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses, CIDR ranges, "loopback", "linklocal" or "uniquelocal"',
);

const modelVariablesSchema = z.object({
  MODEL_BASE_URL: requiredSchema.pipe(
    z.url({ protocol: /^https?$/, error: 'must be a URL such as http://127.0.0.1:8080/v1' }),
  ),
  MODEL_NAME: requiredSchema,
  MODEL_API_KEY: z.string().optional(),
  MODEL_MAX_TOKENS: positiveIntegerSchema.optional(),
});

const serverVariablesSchema = modelVariablesSchema.extend({
  ANALYSIS_TOKEN: requiredSchema.regex(/^[!-~]+$/, 'must be ASCII without spaces'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(8787),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  MAX_BODY_BYTES: positiveIntegerSchema.optional(),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.optional(),
  DEADLINE_MS: positiveIntegerSchema.optional(),
});

/** Treats a blank variable as missing. Throws one error that names every invalid variable. */
function parseVariables<Variables>(schema: z.ZodType<Variables>, env: Environment): Variables {
  const entries = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${String(issue.path[0])} ${issue.message}`);
    throw new Error(['Invalid environment variables:', ...lines].join('\n'));
  }
  return result.data;
}

export function readModelConfig(env: Environment): ModelConfig {
  const variables = parseVariables(modelVariablesSchema, env);
  return {
    baseUrl: variables.MODEL_BASE_URL,
    modelName: variables.MODEL_NAME,
    apiKey: variables.MODEL_API_KEY,
    maxTokens: variables.MODEL_MAX_TOKENS,
  };
}

export function readServerConfig(env: Environment): ServerConfig {
  const variables = parseVariables(serverVariablesSchema, env);
  return {
    host: variables.HOST,
    port: variables.PORT,
    model: readModelConfig(env),
    analysisToken: variables.ANALYSIS_TOKEN,
    trustedProxies: variables.TRUST_PROXY,
    maxBodyBytes: variables.MAX_BODY_BYTES,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    deadlineMs: variables.DEADLINE_MS,
  };
}
