import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A phone without a haptic engine rejects these calls, which must not fail the action.
function ignoreFailure(promise) {
  promise.catch(() => {});
}

export const haptics = {
  playSelection: () => ignoreFailure(selectionAsync()),
  playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  playWarning: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Warning)),
};
