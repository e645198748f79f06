import { createOpenAICompatible } from '@ai-sdk/openai-compatible';

/** A model for the `ai` package, from any provider that serves the OpenAI chat completions format at `baseUrl`. */
export function createLanguageModel({ baseUrl, modelName, apiKey }) {
  return createOpenAICompatible({ name: 'configured-provider', baseURL: baseUrl, apiKey }).chatModel(modelName);
}
