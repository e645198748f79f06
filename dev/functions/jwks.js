import { generateKeyPairSync } from 'node:crypto';

/** A new ES256 key in the format of the OAUTH_JWKS secret. */
export function generateJwks() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return { keys: [privateKey.export({ format: 'jwk' })] };
}
