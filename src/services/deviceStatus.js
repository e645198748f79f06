import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** A store of `{ isOnline, isForeground }` that notifies only when one of them changes. */
export function createDeviceStatus({ getInitialNetworkState = getNetworkStateAsync } = {}) {
  const store = createStore(() => ({ isOnline: true, isForeground: AppState.currentState !== 'background' }));

  function setFlag(name, value) {
    if (store.getState()[name] !== value) store.setState({ [name]: value });
  }
  const handleNetworkState = ({ isConnected }) => setFlag('isOnline', isConnected !== false);

  // iOS reports "inactive" while a system dialog covers the app, which is still the foreground.
  AppState.addEventListener('change', (state) => setFlag('isForeground', state !== 'background'));
  addNetworkStateListener(handleNetworkState);
  getInitialNetworkState().then(handleNetworkState);
  return store;
}
