const SERVER_NAME = 'plateline';

function formatServerConfig({ rootKey, server, token }) {
  const headers = { Authorization: `Bearer ${token}` };
  return JSON.stringify({ [rootKey]: { [SERVER_NAME]: { ...server, headers } } }, null, 2);
}

function createUrlStep(text, mcpUrl) {
  return { text, snippet: { name: 'URL', value: mcpUrl } };
}

function createCodeStep(text) {
  return { text, hasPairingCode: true };
}

function createCommandStep(command) {
  return { text: 'Run this in a terminal.', snippet: { name: 'command', value: command } };
}

function createConfigStep(text, config) {
  return { text, snippet: { name: 'configuration', value: formatServerConfig(config) } };
}

/**
 * By id. `credential` is 'code' for an OAuth sign-in with a pairing code, 'token' for a pairing token, or null when the
 * user chooses. `listSteps({ mcpUrl, openApiUrl, token })` returns `{ text, snippet?, hasPairingCode? }` per step.
 */
export const ASSISTANTS = {
  claude: {
    name: 'Claude',
    credential: 'code',
    listSteps: ({ mcpUrl }) => [
      { text: 'In Claude on the web or desktop, open Customize › Connectors › Add custom connector.' },
      createUrlStep('Name it Plateline and paste this URL.', mcpUrl),
      createCodeStep('Choose Connect, then enter this code.'),
    ],
  },
  chatGpt: {
    name: 'ChatGPT',
    credential: 'code',
    listSteps: ({ mcpUrl }) => [
      { text: 'In ChatGPT on the web, open Plugins › + › Add custom MCP server. You may need Developer mode.' },
      createUrlStep('Name it Plateline, choose OAuth and paste this URL.', mcpUrl),
      createCodeStep('Enter this code on the page that opens.'),
    ],
  },
  claudeCode: {
    name: 'Claude Code',
    credential: 'token',
    listSteps: ({ mcpUrl, token }) => [
      createCommandStep(
        `claude mcp add --scope user --transport http ${SERVER_NAME} ${mcpUrl} --header "Authorization: Bearer ${token}"`,
      ),
    ],
  },
  codex: {
    name: 'Codex',
    credential: 'token',
    listSteps: ({ mcpUrl, token }) => [
      {
        text: 'Add this line to your shell profile, then open a new terminal.',
        snippet: { name: 'variable', value: `export PLATELINE_TOKEN=${token}` },
      },
      createCommandStep(`codex mcp add ${SERVER_NAME} --url ${mcpUrl} --bearer-token-env-var PLATELINE_TOKEN`),
    ],
  },
  cursor: {
    name: 'Cursor',
    credential: 'token',
    listSteps: ({ mcpUrl, token }) => [
      createConfigStep('Add this to ~/.cursor/mcp.json.', { rootKey: 'mcpServers', server: { url: mcpUrl }, token }),
    ],
  },
  vsCode: {
    name: 'VS Code',
    credential: 'token',
    listSteps: ({ mcpUrl, token }) => [
      createConfigStep('Add this to .vscode/mcp.json, and keep that file out of version control.', {
        rootKey: 'servers',
        server: { type: 'http', url: mcpUrl },
        token,
      }),
    ],
  },
  geminiCli: {
    name: 'Gemini CLI',
    credential: 'token',
    listSteps: ({ mcpUrl, token }) => [
      createConfigStep('Add this to ~/.gemini/settings.json.', {
        rootKey: 'mcpServers',
        server: { httpUrl: mcpUrl },
        token,
      }),
    ],
  },
  other: {
    name: 'Other',
    credential: null,
    listSteps: ({ mcpUrl, openApiUrl, token }) => [
      createUrlStep('Add this URL as an MCP server (Streamable HTTP).', mcpUrl),
      ...(token
        ? [
            { text: 'Give it this bearer token.', snippet: { name: 'token', value: token } },
            {
              text: 'If it has no MCP support, give it this OpenAPI document with the same token.',
              snippet: { name: 'OpenAPI URL', value: openApiUrl },
            },
          ]
        : [createCodeStep('Sign in from the assistant, then enter this code.')]),
    ],
  },
};
