import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeviceStatus } from '@/shared/hooks';
import { useServices } from '@/shared/state';

const UNREADABLE_PERMISSION = { granted: false, canAskAgain: false };

/**
 * Asks for the camera once per mount, and reads the permission again on each resume, since it can be changed in the
 * system settings. `permission` is `{ granted, canAskAgain }`, or undefined before the first read.
 */
export function useCameraPermission() {
  const { scanner } = useServices();
  const { isForeground } = useDeviceStatus();
  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: scanner.getPermission,
    enabled: isForeground,
  });
  const { mutate: requestPermission, isIdle } = useMutation({
    mutationFn: scanner.requestPermission,
    onSettled: () => refetch(),
  });
  const shouldRequest = isIdle && data?.granted === false && data.canAskAgain;

  useEffect(() => {
    if (shouldRequest) requestPermission();
  }, [shouldRequest, requestPermission]);

  return { permission: isError ? UNREADABLE_PERMISSION : data, requestPermission };
}
