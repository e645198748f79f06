import { createStore } from 'zustand/vanilla';

/** The switches that the dev panel and the tests set, and that the stand-ins read. */
export function createControls(overrides) {
  return createStore(() => ({
    deniesCamera: false,
    deniesHealth: false,
    deniesNotifications: false,
    // The result of the next purchase or restore: 'trial', 'active', 'expired' or 'failure'.
    billingOutcome: 'trial',
    ...overrides,
  }));
}
