export { useCoachDelivery } from './hooks/useCoachDelivery';
export { useUnreadMessageCount } from './hooks/useUnreadMessages';
export { CoachChatScreen } from './screens/CoachChatScreen';
