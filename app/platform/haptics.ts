import * as Haptics from 'expo-haptics';

// A phone without a motor rejects, which is no reason to trouble anyone.
const feel = (feedback: Promise<void>) => void feedback.catch(() => {});

export const haptics = {
  tick: () => feel(Haptics.selectionAsync()),
  success: () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
