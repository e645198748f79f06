import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** A store of `{ isOnline, isForeground }` that notifies only when one of them changes. */
export function createDeviceStatus({ getInitialNetworkState = getNetworkStateAsync } = {}) {
  const store = createStore(() => ({ isOnline: true, isForeground: AppState.currentState !== 'background' }));
  let isReportedOffline = false;

  function setFlag(name, value) {
    if (store.getState()[name] !== value) store.setState({ [name]: value });
  }

  function handleNetworkState({ isConnected }) {
    isReportedOffline = isConnected === false;
    setFlag('isOnline', !isReportedOffline);
  }

  AppState.addEventListener('change', (state) => {
    // iOS reports "inactive" while a system dialog covers the app, which is still the foreground.
    setFlag('isForeground', state !== 'background');
    // Android hides the network from a background app, and expo-network has no event for the end of that.
    if (state === 'active' && isReportedOffline) getNetworkStateAsync().then(handleNetworkState);
  });
  addNetworkStateListener(handleNetworkState);
  getInitialNetworkState().then(handleNetworkState);
  return store;
}
