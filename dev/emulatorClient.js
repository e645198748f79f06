import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { EMULATOR_HOST, PORTS, PROJECT_ID } from './emulatorSettings.js';

/** The client SDK's instances, connected to the emulators. */
export function connectEmulatorClient({ appName, persistence }) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);

  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, EMULATOR_HOST, PORTS.firestore);
  connectFunctionsEmulator(functions, EMULATOR_HOST, PORTS.functions);
  return { app, auth, firestore, functions };
}
