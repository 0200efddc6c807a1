type ModelRequest = {
  systemPrompt: string;
  /** The analysis request as JSON. It is the only part that holds users' text. */
  userPrompt: string;
  /** The JSON Schema that the completion must follow. */
  outputSchema: object;
};

export type ModelClient = {
  modelName: string;
  /** Resolves to the completion's text. Rejects as soon as `signal` aborts. */
  createCompletion: (request: ModelRequest, signal?: AbortSignal) => Promise<string>;
};
