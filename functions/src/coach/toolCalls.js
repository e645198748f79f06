import { HttpsError } from 'firebase-functions/https';
import { callTool, listTools } from '../tools/registry.js';

// A finished call is `{ name, input, writes }` and one of: the tool's `result`, a `refusal` message for the model, or a
// `prefill` for the manual food form.

export function acceptsRequestId(toolName) {
  return listTools('write').some(({ name, inputSchema }) => name === toolName && 'requestId' in inputSchema.properties);
}

export function refuseCall(call, refusal) {
  return { ...call, refusal, writes: [] };
}

/** Resolves to the finished call. Rejects only for a failure of the server, which the model cannot correct. */
export async function runToolCall(call, context) {
  try {
    return { ...call, ...(await callTool(call.name, call.input, context)) };
  } catch (error) {
    if (error instanceof HttpsError) return refuseCall(call, error.message);
    throw error;
  }
}
