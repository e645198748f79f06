const MAX_CLIENT_NAME_LENGTH = 60;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/**
 * What the consent page says about a client: `{ name, destination, isOnDevice }`. The client chooses its own `name`,
 * so only `destination` identifies it. A custom scheme opens whichever app claims it, whatever host follows.
 */
export function describeClient({ name = '', redirectUri }) {
  const { protocol, host, hostname } = new URL(redirectUri);
  const isWebUri = protocol === 'https:' || protocol === 'http:';
  const destination = isWebUri ? host : `${protocol}//`;
  // Format characters include the bidirectional overrides, which could reorder the text around the name.
  const printableName = name.replace(/[\s\p{Control}\p{Format}]+/gu, ' ').trim();

  return {
    name: [...(printableName || destination)].slice(0, MAX_CLIENT_NAME_LENGTH).join(''),
    destination,
    isOnDevice: !isWebUri || LOOPBACK_HOSTNAMES.includes(hostname),
  };
}
