import { Router } from 'express';

export function createOAuthServer({ agentOrigin }) {
  const router = Router();
  router.get('/.well-known/oauth-protected-resource{/mcp}', (request, response) => {
    response.json({
      resource: `${agentOrigin}/mcp`,
      authorization_servers: [agentOrigin],
      scopes_supported: ['journal'],
    });
  });
  return { router, findAccessToken: async () => null };
}
