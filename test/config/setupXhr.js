import XMLHttpRequest from 'xhr2';

// Firestore's browser build sends transactions through XMLHttpRequest, which Node lacks.
globalThis.XMLHttpRequest = XMLHttpRequest;
