import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

/** Returns an HttpsError as it is. Any other error is logged and replaced, because its message may be internal. */
export function toPublicError(error) {
  if (error instanceof HttpsError) return error;
  // Express reports a path that it cannot percent-decode this way.
  if (error instanceof URIError) return new HttpsError('invalid-argument', error.message);
  logError('An agent request failed.', error);
  return new HttpsError('unavailable', 'The call could not be completed. Retry it with the same arguments.');
}

export function sendError(response, status, { code, message }) {
  response.status(status).json({ error: { code, message } });
}

export function createErrorHandler({ agentOrigin }) {
  const challenge = `Bearer resource_metadata="${agentOrigin}/.well-known/oauth-protected-resource/mcp", scope="journal"`;

  return function handleError(error, request, response, next) {
    if (response.headersSent) return next(error);

    const publicError = toPublicError(error);
    const { code, details, httpErrorCode } = publicError;
    if (code === 'unauthenticated') response.set('WWW-Authenticate', challenge);
    if (details?.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    return sendError(response, httpErrorCode.status, publicError);
  };
}
