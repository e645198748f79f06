import { createBackendServices } from './backendServices';

// The SDK applies no timeout while it waits for an ID token.
jest.mock('firebase/functions', () => ({
  ...jest.requireActual('firebase/functions'),
  httpsCallable: () => () => new Promise(() => {}),
}));

test('a callable times out while its token refresh hangs', async () => {
  const { callFunction } = createBackendServices({});

  await expect(callFunction('searchFood', {}, { timeoutMs: 1 })).rejects.toMatchObject({
    code: 'functions/deadline-exceeded',
  });
});
