import { Screen } from '@/shared/components';

export function TrainingScreen() {
  return <Screen title="Training" />;
}
export const trainingScreens = {};
