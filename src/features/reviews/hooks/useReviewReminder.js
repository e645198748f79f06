import { useQuery } from '@tanstack/react-query';
import { useDeviceStatus, useDeviceValue } from '@/shared/hooks';
import { useServices, useToast } from '@/shared/state';

/**
 * `{ isEnabled, isLoading, setEnabled }` of the Sunday reminder. It is on whenever notifications are
 * allowed, unless the user turned it off. Only `setEnabled(true)` asks for permission.
 */
export function useReviewReminder() {
  const { notifications, system } = useServices();
  const { isForeground } = useDeviceStatus();
  const showToast = useToast();
  const [preference, setPreference] = useDeviceValue('isReviewReminderEnabled');
  // Read again on each resume, because the permission can change in the system settings.
  const permission = useQuery({
    queryKey: ['reviewReminderPermission'],
    queryFn: () => notifications.hasPermission(),
    enabled: isForeground,
  });

  async function setEnabled(isEnabled) {
    setPreference(isEnabled);
    if (isEnabled && !(await notifications.requestPermission())) {
      showToast({
        message: 'Notifications are off for Plateline.',
        actionLabel: 'Open settings',
        onAction: system.openSettings,
      });
    }
    await permission.refetch();
  }

  return {
    isEnabled: permission.data === true && preference !== false,
    isLoading: permission.isPending,
    setEnabled,
  };
}
