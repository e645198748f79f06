import { randomUUID } from 'node:crypto';
import { MockLanguageModelV3 } from 'ai/test';

function toToolCallPart({ name, input }) {
  return { type: 'tool-call', toolCallId: randomUUID(), toolName: name, input: JSON.stringify(input) };
}

/** `getStep` receives the options of each model call. It returns text, or a list of tool calls as `{ name, input }`. */
export function createModelFromScript(getStep) {
  return new MockLanguageModelV3({
    async doGenerate(options) {
      const step = await getStep(options);
      const isText = typeof step === 'string';
      return {
        content: isText ? [{ type: 'text', text: step }] : step.map(toToolCallPart),
        finishReason: { unified: isText ? 'stop' : 'tool-calls' },
        usage: { inputTokens: {}, outputTokens: {} },
        warnings: [],
      };
    },
  });
}
