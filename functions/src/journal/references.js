export function getUserReference(firestore, userId) {
  return firestore.collection('users').doc(userId);
}

export function getRecordReference(userReference, collection, id) {
  return collection === 'profile' ? userReference : userReference.collection(collection).doc(id);
}
