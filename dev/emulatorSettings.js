// The ports repeat firebase.dev.json.
export const PROJECT_ID = 'demo-plateline';
export const EMULATOR_HOST = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1';
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, agent: 5002, metro: 8081 };

export const FUNCTIONS_URL = `http://${EMULATOR_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
export const AGENT_ORIGIN = `http://${EMULATOR_HOST}:${PORTS.agent}`;
export const PREVIEW_URL = `http://localhost:${PORTS.metro}`;
