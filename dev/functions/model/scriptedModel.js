import { MockLanguageModelV3 } from 'ai/test';
import { rewordReviewPrompt } from './reviewScript.js';

/** A language model for the `ai` package that answers from scripts, without a provider. */
export function createScriptedModel() {
  return new MockLanguageModelV3({
    doGenerate: async ({ prompt }) => ({
      content: [{ type: 'text', text: rewordReviewPrompt(prompt) }],
      finishReason: { unified: 'stop' },
      usage: { inputTokens: {}, outputTokens: {} },
      warnings: [],
    }),
  });
}
