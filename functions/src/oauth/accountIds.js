// To oidc-provider, the account is one AgentLink. Revoking the link therefore fails every later grant of its tokens.

export function formatAccountId({ userId, linkId }) {
  return `${userId}/${linkId}`;
}

export function parseAccountId(accountId) {
  const [userId, linkId] = accountId.split('/');
  return { userId, linkId };
}
