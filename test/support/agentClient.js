import { AGENT_ORIGIN } from '../../dev/emulatorSettings.js';

/** Calls a tool over plain HTTP. Resolves to `{ status, headers, body }`, also for an error status. */
export async function postToolCall({ token, origin = AGENT_ORIGIN }, name, input = {}) {
  const response = await fetch(`${origin}/v1/tools/${name}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(input),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** Calls a tool over plain HTTP. Resolves to its result, or rejects for an error status. */
export async function getToolResult(connection, name, input) {
  const { status, body } = await postToolCall(connection, name, input);
  if (status !== 200) throw new Error(`${name} responded ${status}: ${body.error.message}`);
  return body;
}
