import { useStore } from 'zustand';
import { useServices } from '../state';

/** `{ isOnline, isForeground }`. A request can still fail while `isOnline` is true. */
export function useDeviceStatus() {
  return useStore(useServices().deviceStatus);
}
