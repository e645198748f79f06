import { Screen } from '@/shared/components';

export function TodayScreen() {
  return <Screen title="Today" />;
}
