import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  confirmAction: () => impactAsync(ImpactFeedbackStyle.Medium),
};
