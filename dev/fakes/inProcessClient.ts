import { createFakeModel } from 'dev/fakes/fakeModel';
import { extractTodos, generateWrapUp } from 'server/analysis';
import type { ModelClient } from 'server/modelClient';
import type { AnalysisClient } from 'services/analysisClient';

/** Runs the endpoint's prompts, validation and date rules without HTTP. */
export function createInProcessClient(model: ModelClient = createFakeModel()): AnalysisClient {
  return {
    host: 'analysis.example.com',
    extractTodos: async request => ({ ok: true, response: await extractTodos(model, request) }),
    wrapUp: async request => ({ ok: true, response: await generateWrapUp(model, request) }),
  };
}
