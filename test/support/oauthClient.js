import { hash, randomBytes, randomUUID } from 'node:crypto';
import { omitBy } from 'es-toolkit';
import { AGENT_ORIGIN } from '../../dev/emulatorSettings.js';
import { postToolCall } from './agentClient.js';

export const MCP_URL = `${AGENT_ORIGIN}/mcp`;
export const REDIRECT_URI = 'https://agent.example/callback';

function encodeForm(fields) {
  return new URLSearchParams(omitBy(fields, (value) => value === undefined));
}

/** Sends requests as a distinct caller, so that tests do not share the limits per address. */
export function createCaller() {
  const callerId = randomUUID();
  return (url, { headers, ...options } = {}) =>
    fetch(new URL(url, AGENT_ORIGIN), {
      redirect: 'manual',
      headers: { 'x-forwarded-for': callerId, ...headers },
      ...options,
    });
}

/**
 * A browser with cookies that follows redirects within the agent origin only. Each navigation resolves to
 * `{ status, headers, html, redirectUrl }`, where `redirectUrl` is the external redirect that was not followed.
 */
export function createBrowser() {
  const sendRequest = createCaller();
  const cookies = new Map();
  let pageUrl;

  async function openUrl(url, options) {
    pageUrl = new URL(url, AGENT_ORIGIN);
    const headers = { accept: 'text/html', cookie: [...cookies.values()].join('; ') };
    const response = await sendRequest(pageUrl, { ...options, headers });
    for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);

    const html = await response.text();
    const location = response.headers.get('location');
    const redirectUrl = location && new URL(location, AGENT_ORIGIN);
    if (redirectUrl?.origin === AGENT_ORIGIN) return openUrl(redirectUrl);
    return { status: response.status, headers: response.headers, html, redirectUrl };
  }

  return {
    openUrl,
    submitCode: (code) => openUrl(pageUrl, { method: 'POST', body: encodeForm({ code }) }),
    cancelConsent: () => openUrl(`${pageUrl}/cancel`, { method: 'POST', body: encodeForm({}) }),
  };
}

async function readJsonResponse(response) {
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export async function registerClient(metadata, sendRequest = createCaller()) {
  const defaults = { client_name: 'Test agent', redirect_uris: [REDIRECT_URI], token_endpoint_auth_method: 'none' };
  const body = JSON.stringify({ ...defaults, ...metadata });
  const headers = { 'content-type': 'application/json' };
  return readJsonResponse(await sendRequest('/oauth/register', { method: 'POST', headers, body }));
}

/** A registered client with its own browser. Each step takes parameters that override the correct ones. */
export async function createOAuthClient(metadata) {
  const { body: registration } = await registerClient(metadata);
  const { client_id: clientId, client_secret: clientSecret } = registration;
  const redirectUri = registration.redirect_uris[0];
  const verifier = randomBytes(32).toString('base64url');
  const sendRequest = createCaller();
  const browser = createBrowser();

  function postForm(path, fields) {
    const body = encodeForm({ client_id: clientId, client_secret: clientSecret, ...fields });
    return sendRequest(path, { method: 'POST', body });
  }

  function getAuthorizationUrl(parameters) {
    const query = encodeForm({
      response_type: 'code',
      client_id: clientId,
      redirect_uri: redirectUri,
      scope: 'journal',
      state: 'client-state',
      resource: MCP_URL,
      code_challenge: hash('sha256', verifier, 'base64url'),
      code_challenge_method: 'S256',
      ...parameters,
    });
    return `${AGENT_ORIGIN}/oauth/authorize?${query}`;
  }

  function openConsentPage(parameters) {
    return browser.openUrl(getAuthorizationUrl(parameters));
  }

  async function getAuthorizationCode(pairingCode, parameters) {
    await openConsentPage(parameters);
    return (await browser.submitCode(pairingCode)).redirectUrl.searchParams.get('code');
  }

  async function exchangeCode(code, parameters) {
    const fields = { code, code_verifier: verifier, redirect_uri: redirectUri, resource: MCP_URL, ...parameters };
    return readJsonResponse(await postForm('/oauth/token', { grant_type: 'authorization_code', ...fields }));
  }

  async function refreshTokens(refreshToken, parameters) {
    const fields = { grant_type: 'refresh_token', refresh_token: refreshToken, ...parameters };
    return readJsonResponse(await postForm('/oauth/token', fields));
  }

  return {
    ...browser,
    registration,
    getAuthorizationUrl,
    openConsentPage,
    getAuthorizationCode,
    exchangeCode,
    refreshTokens,
    revokeToken: (token) => postForm('/oauth/revoke', { token }),
  };
}

export async function requestPairingCode(account, access = 'write') {
  return (await account.callFunction('createPairingCode', { access })).code;
}

/** Completes the whole flow for `account`. */
export async function pairOAuthClient(account, metadata) {
  const client = await createOAuthClient(metadata);
  const pairingCode = await requestPairingCode(account);
  const authorizationCode = await client.getAuthorizationCode(pairingCode);
  const { body: tokens } = await client.exchangeCode(authorizationCode);
  return { client, pairingCode, authorizationCode, tokens };
}

/** Resolves to the HTTP status of get_day called with `accessToken`. */
export async function getToolCallStatus(accessToken) {
  return (await postToolCall({ token: accessToken }, 'get_day')).status;
}
