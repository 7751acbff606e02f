import * as Haptics from 'expo-haptics';

// Haptics are feedback only: a phone without a vibrator rejects, and the action goes on.
function ignoreRejection(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreRejection);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreRejection);
}

export function playWarningHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreRejection);
}
