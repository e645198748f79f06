import { Screen } from '@/shared/components';

export function CoachChatScreen() {
  return <Screen title="Coach" />;
}
export function useCoachDelivery() {}
export function useUnreadMessageCount() {
  return 0;
}
