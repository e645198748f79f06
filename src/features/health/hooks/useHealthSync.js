import { useEffect } from 'react';
import { useDeviceStatus, useDeviceValue, useProfile } from '@/shared/hooks';
import { CHANGE_LOG_NAME } from '../syncHealthStore';
import { useHealthStatus } from './useHealthStatus';

/** Syncs with the health store at launch, on resume, when the setting changes and after any change to a weigh-in. */
export function useHealthSync() {
  const { requestSync } = useHealthStatus();
  const isEnabled = useProfile().healthSync;
  // Health Connect refuses reads from the background, and HealthKit refuses them while the phone is locked.
  const { isForeground } = useDeviceStatus();
  const [changes] = useDeviceValue(CHANGE_LOG_NAME);
  const latestChange = changes?.at(-1);

  useEffect(() => {
    if (isForeground) requestSync();
  }, [isForeground, isEnabled, requestSync]);

  useEffect(() => {
    if (isForeground && latestChange) requestSync();
  }, [isForeground, latestChange, requestSync]);
}
