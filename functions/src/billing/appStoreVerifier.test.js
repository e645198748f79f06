import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { createAppStoreVerifier } from './appStoreVerifier.js';

jest.mock('@apple/app-store-server-library', () => ({
  ...jest.requireActual('@apple/app-store-server-library'),
  AppStoreServerAPIClient: jest.fn(),
  SignedDataVerifier: jest.fn(),
}));

const SETTINGS = {
  appId: 123,
  bundleId: 'app.plateline',
  issuerId: 'issuer',
  keyId: 'key',
  privateKey: 'pem',
  rootCertificates: ['root'],
};
const NOT_FOUND_ERROR = new APIException(404, APIError.TRANSACTION_ID_NOT_FOUND);

function buildLastTransaction({ status = Status.ACTIVE, ...fields } = {}) {
  const transaction = {
    originalTransactionId: '1000',
    transactionId: '1002',
    productId: 'plateline.coach.monthly',
    appAccountToken: '7E3FB20B-4CDB-47CC-936D-99D65F608138',
    expiresDate: Date.parse('2027-02-12T08:00:00Z'),
    ...fields,
  };
  return {
    status,
    signedTransactionInfo: JSON.stringify(transaction),
    signedRenewalInfo: JSON.stringify({ gracePeriodExpiresDate: Date.parse('2027-02-28T08:00:00Z') }),
  };
}

async function decodeSignedData(signedData) {
  if (signedData === 'invalid') throw new VerificationException(VerificationStatus.VERIFICATION_FAILURE);
  return JSON.parse(signedData);
}

/** `responses` maps an environment to its last transactions or to an error. */
function verifyTransaction(responses) {
  AppStoreServerAPIClient.mockReset().mockImplementation((...constructorArguments) => ({
    async getAllSubscriptionStatuses(transactionId) {
      const response = (transactionId === '1001' && responses[constructorArguments.at(-1)]) || NOT_FOUND_ERROR;
      if (response instanceof Error) throw response;
      return { data: [{ subscriptionGroupIdentifier: '20', lastTransactions: response }] };
    },
  }));
  SignedDataVerifier.mockReset().mockImplementation(() => ({
    verifyAndDecodeTransaction: decodeSignedData,
    verifyAndDecodeRenewalInfo: decodeSignedData,
  }));
  return createAppStoreVerifier(SETTINGS)('1001');
}

test('returns the latest transaction under its original id', async () => {
  expect(await verifyTransaction({ Production: [buildLastTransaction()] })).toEqual({
    purchase: { store: 'appStore', purchaseId: '1000' },
    accountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
    state: 'active',
    expiresAt: '2027-02-12T08:00:00.000Z',
  });
});

test('configures the library for Production and Sandbox only', async () => {
  await verifyTransaction({});

  expect(AppStoreServerAPIClient.mock.calls).toEqual([
    ['pem', 'key', 'issuer', 'app.plateline', 'Production'],
    ['pem', 'key', 'issuer', 'app.plateline', 'Sandbox'],
  ]);
  expect(SignedDataVerifier.mock.calls).toEqual([
    [['root'], true, 'Production', 'app.plateline', 123],
    [['root'], true, 'Sandbox', 'app.plateline', 123],
  ]);
});

test.each([
  ['a free trial', 'trial', { offerDiscountType: 'FREE_TRIAL' }],
  ['an ended trial', 'expired', { status: Status.EXPIRED, offerDiscountType: 'FREE_TRIAL' }],
  ['a billing retry', 'expired', { status: Status.BILLING_RETRY }],
  ['a revoked subscription', 'expired', { status: Status.REVOKED }],
  ['a refunded transaction', 'expired', { revocationDate: Date.parse('2027-01-20T08:00:00Z') }],
])('%s has the state %s', async (_name, state, fields) => {
  expect(await verifyTransaction({ Production: [buildLastTransaction(fields)] })).toMatchObject({ state });
});

test('a billing grace period is active until its own expiry', async () => {
  const lastTransaction = buildLastTransaction({ status: Status.BILLING_GRACE_PERIOD });

  expect(await verifyTransaction({ Production: [lastTransaction] })).toMatchObject({
    state: 'active',
    expiresAt: '2027-02-28T08:00:00.000Z',
  });
});

test("prefers the customer's active subscription to an expired one", async () => {
  const lastTransactions = [buildLastTransaction({ status: Status.EXPIRED }), buildLastTransaction()];

  expect(await verifyTransaction({ Production: lastTransactions })).toMatchObject({ state: 'active' });
});

test.each([
  ['an unknown transaction', {}],
  ['another product', { Production: [buildLastTransaction({ productId: 'other' })] }],
])('returns null for %s', async (_name, responses) => {
  expect(await verifyTransaction(responses)).toBeNull();
});

test.each([NOT_FOUND_ERROR, new APIException(401)])('tries Sandbox after HTTP $httpStatusCode', async (error) => {
  const responses = { Production: error, Sandbox: [buildLastTransaction()] };

  expect(await verifyTransaction(responses)).toMatchObject({ state: 'active' });
});

test.each([401, 429, 500])('rejects on HTTP %d from Production', async (httpStatusCode) => {
  const responses = { Production: new APIException(httpStatusCode) };

  await expect(verifyTransaction(responses)).rejects.toMatchObject({ httpStatusCode });
});

test('rejects a transaction with an invalid signature', async () => {
  const lastTransaction = { ...buildLastTransaction(), signedTransactionInfo: 'invalid' };

  await expect(verifyTransaction({ Production: [lastTransaction] })).rejects.toBeInstanceOf(VerificationException);
});
