import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects the call, and the action must still go on.
function ignoreRejection(feedback: Promise<void>) {
  feedback.catch(() => undefined);
}

export const haptics = {
  select: () => ignoreRejection(Haptics.selectionAsync()),
  success: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warn: () => ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
