import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

export const BASELINE_DOCUMENT_PATH = 'bench/baseline';

/** The baseline of the agent benchmark: a function that returns one Firestore document and does nothing else. */
export const readOneDocument = onRequest(async (request, response) => {
  response.json((await getFirestore().doc(BASELINE_DOCUMENT_PATH).get()).data());
});
