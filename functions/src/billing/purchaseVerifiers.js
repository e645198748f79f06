import { once } from 'es-toolkit';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

const appStoreAppId = defineInt('APP_STORE_APP_ID');
const appStoreBundleId = defineString('APP_STORE_BUNDLE_ID');
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID');
const appStoreKeyId = defineString('APP_STORE_KEY_ID');
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const appStoreRootCertificates = defineString('APP_STORE_ROOT_CERTIFICATES', {
  description: "Apple's root certificates as base64 DER, separated by commas",
});
const googlePlayPackageName = defineString('PLAY_PACKAGE_NAME');

export const billingSecrets = [appStorePrivateKey];

async function loadAppStoreVerifier() {
  const { createAppStoreVerifier } = await import('./appStoreVerifier.js');
  const encodedCertificates = appStoreRootCertificates.value().split(',');
  return createAppStoreVerifier({
    appId: appStoreAppId.value(),
    bundleId: appStoreBundleId.value(),
    issuerId: appStoreIssuerId.value(),
    keyId: appStoreKeyId.value(),
    privateKey: appStorePrivateKey.value(),
    rootCertificates: encodedCertificates.map((certificate) => Buffer.from(certificate, 'base64')),
  });
}

async function loadGooglePlayVerifier() {
  const { createGooglePlayVerifier } = await import('./googlePlayVerifier.js');
  return createGooglePlayVerifier({ packageName: googlePlayPackageName.value() });
}

// Every function creates all dependencies, so a store's library and settings are loaded only at its first use.
function createLazyVerifier(loadVerifier) {
  const getVerifier = once(loadVerifier);
  return async (purchaseId) => (await getVerifier())(purchaseId);
}

/** One function of `purchaseId` for each store; `fetchSubscription` describes the result. */
export function createPurchaseVerifiers() {
  return { appStore: createLazyVerifier(loadAppStoreVerifier), googlePlay: createLazyVerifier(loadGooglePlayVerifier) };
}
