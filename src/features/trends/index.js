import { Screen } from '@/shared/components';

export function TrendsScreen() {
  return <Screen title="Trends" />;
}
