import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

/** The baseline of the agent benchmark: a function that makes one Firestore read and nothing else. */
export const readOneDocument = onRequest(async (request, response) => {
  const { exists } = await getFirestore().doc('bench/baseline').get();
  response.json({ exists });
});
