import { Screen } from '@/shared/components';

export { useRestNotificationTaps } from './hooks/useRestNotification';

export function TrainingScreen() {
  return <Screen title="Training" />;
}
export const trainingScreens = {};
