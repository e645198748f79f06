import { setServerNow } from '../support/emulatorAccount';
import { createCaller, registerClient } from '../support/oauthClient';

async function fetchDocument(path, options) {
  return (await createCaller()(path, options)).json();
}

test('the protected resource document names the MCP URL and its authorization server', async () => {
  expect(await fetchDocument('/.well-known/oauth-protected-resource/mcp')).toMatchObject({
    resource: 'http://127.0.0.1:5002/mcp',
    authorization_servers: ['http://127.0.0.1:5002'],
    scopes_supported: ['journal'],
  });
});

test('the authorization server document uses the configured origin whatever the request claims', async () => {
  const headers = { 'x-forwarded-host': 'other.example', 'x-forwarded-proto': 'https' };

  expect(await fetchDocument('/.well-known/oauth-authorization-server', { headers })).toMatchObject({
    issuer: 'http://127.0.0.1:5002',
    authorization_endpoint: 'http://127.0.0.1:5002/oauth/authorize',
    token_endpoint: 'http://127.0.0.1:5002/oauth/token',
    registration_endpoint: 'http://127.0.0.1:5002/oauth/register',
    code_challenge_methods_supported: ['S256'],
    grant_types_supported: ['authorization_code', 'refresh_token'],
    authorization_response_iss_parameter_supported: true,
  });
});

test.each(['http://agent.example/callback', 'javascript:alert(1)'])('refuses the redirect URI %s', async (uri) => {
  expect((await registerClient({ redirect_uris: [uri] })).body.error).toBe('invalid_redirect_uri');
});

test('drops client metadata that the server does not use', async () => {
  const { status, body } = await registerClient({ scope: 'unknown', logo_uri: 'https://agent.example/logo.png' });

  expect(status).toBe(201);
  expect(body).not.toHaveProperty('logo_uri');
});

test('refuses a registration above 16 KB', async () => {
  expect((await registerClient({ client_name: 'a'.repeat(17_000) })).status).toBe(413);
});

test('refuses the 61st registration from one address in a minute', async () => {
  const sendRequest = createCaller();
  const responses = [];
  for (let index = 0; index < 61; index += 1) {
    await setServerNow('2027-01-12T08:00:00Z');
    responses.push(await registerClient({}, sendRequest));
  }

  expect(responses.slice(-2).map(({ status }) => status)).toEqual([201, 429]);
  expect(responses.at(-1).headers.get('retry-after')).toMatch(/^\d+$/);
});
