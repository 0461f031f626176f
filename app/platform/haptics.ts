import * as Haptics from 'expo-haptics';

// A phone without a motor rejects, which is no reason to trouble anyone.
const trigger = (feedback: Promise<void>) => void feedback.catch(() => {});

export const haptics = {
  tick: () => trigger(Haptics.selectionAsync()),
  success: () => trigger(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: () => trigger(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
