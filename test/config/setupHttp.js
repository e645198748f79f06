import { globalAgent } from 'node:http';
import XMLHttpRequest from 'xhr2';

// Firestore's browser build sends transactions through XMLHttpRequest, which Node lacks.
globalThis.XMLHttpRequest = XMLHttpRequest;

// The agent outlives each test file, and the emulators close an idle socket while the next file loads.
globalAgent.keepAlive = false;
