import { Client, StreamableHTTPClientTransport } from '@modelcontextprotocol/client';
import { AGENT_ORIGIN } from '../../dev/emulatorSettings.js';

export const MCP_REVISIONS = ['2025-11-25', '2026-07-28'];

/** Calls a tool through an MCP client. Resolves to its result, or rejects for a tool error. */
export async function getMcpToolResult(client, name, input) {
  const { isError, content, structuredContent } = await client.callTool({ name, arguments: input });
  if (isError) throw new Error(`${name} failed: ${content[0].text}`);
  return structuredContent;
}

/** Resolves to the official MCP client, connected with a bearer token in one of `MCP_REVISIONS`. */
export async function connectMcpClient({ token, origin = AGENT_ORIGIN, revision = MCP_REVISIONS[0] }) {
  const versionNegotiation = { mode: revision === MCP_REVISIONS[0] ? 'legacy' : 'auto' };
  const client = new Client({ name: 'test-client', version: '1.0.0' }, { versionNegotiation });
  const requestInit = { headers: { authorization: `Bearer ${token}` } };
  await client.connect(new StreamableHTTPClientTransport(new URL(`${origin}/mcp`), { requestInit }));
  return client;
}
