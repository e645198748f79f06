import { Router } from 'express';
import { error as logError } from 'firebase-functions/logger';
import { errors } from 'oidc-provider';
import { parseAccountId } from './accountIds.js';
import { createConsentRouter } from './consentRouter.js';
import { CONSENT_PATH, getResourceUrl, JOURNAL_SCOPE, PROVIDER_ROUTES } from './oauthSettings.js';
import { PAGE_HEADERS, renderErrorPage } from './pages/renderPages.js';
import { createProvider } from './provider.js';
import { limitByAddress, pinOrigin, restrictClientMetadata } from './requestGuards.js';

const PROVIDER_PATHS = ['/.well-known/oauth-authorization-server', '/.well-known/openid-configuration', '/oauth/*path'];

function describeFailure(error) {
  if (error instanceof errors.SessionNotFound) return { status: 400, pageName: 'expired', code: 'invalid_request' };
  if (error instanceof URIError) return { status: 400, pageName: 'invalidRequest', code: 'invalid_request' };
  if (error.code === 'resource-exhausted') return { status: 429, pageName: 'rateLimited', code: 'too_many_requests' };
  return { status: 500, pageName: 'serverError', code: 'server_error' };
}

// Registration is called by a program. Every other route that can fail here is opened in a browser.
function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, pageName, code } = describeFailure(error);
  if (status === 500) logError('OAuth request failed', error);
  if (status === 429) response.set('Retry-After', String(error.details.retryAfterSeconds));

  if (request.path === PROVIDER_ROUTES.registration) response.status(status).json({ error: code });
  else response.status(status).set(PAGE_HEADERS).send(renderErrorPage(pageName));
}

/** The OAuth 2.1 authorization server. `router` passes on every request outside /oauth and its discovery documents. */
export function createOAuthServer(dependencies) {
  const { agentOrigin } = dependencies;
  const resourceUrl = getResourceUrl(agentOrigin);
  const provider = createProvider(dependencies);

  function sendResourceMetadata(request, response) {
    response.set('Access-Control-Allow-Origin', '*').json({
      resource: resourceUrl,
      resource_name: 'Plateline',
      authorization_servers: [agentOrigin],
      scopes_supported: [JOURNAL_SCOPE],
      bearer_methods_supported: ['header'],
    });
  }

  /** Resolves to `{ userId, linkId }` or null. The caller checks that the link is still active. */
  async function findAccessToken(token) {
    const accessToken = await provider.AccessToken.find(token);
    return accessToken?.aud === resourceUrl ? parseAccountId(accessToken.accountId) : null;
  }

  const router = Router()
    .get('/.well-known/oauth-protected-resource{/mcp}', sendResourceMetadata)
    .all(PROVIDER_PATHS, pinOrigin(agentOrigin))
    .post(PROVIDER_ROUTES.registration, limitByAddress(dependencies, 'registration'), restrictClientMetadata)
    .get(PROVIDER_ROUTES.authorization, limitByAddress(dependencies, 'authorization'))
    .use(CONSENT_PATH, createConsentRouter(dependencies, provider))
    .all(PROVIDER_PATHS, provider.callback())
    .use(handleError);

  return { router, findAccessToken };
}
