import { MockLanguageModelV3 } from 'ai/test';

/** A language model whose text is the result of `getReply(callOptions)`, which may be async. */
export function createReplyingModel(getReply, { finishReason = 'stop' } = {}) {
  return new MockLanguageModelV3({
    doGenerate: async (callOptions) => ({
      content: [{ type: 'text', text: await getReply(callOptions) }],
      finishReason: { unified: finishReason },
      usage: { inputTokens: {}, outputTokens: {} },
      warnings: [],
    }),
  });
}
