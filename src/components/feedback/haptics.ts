import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device without a vibration motor rejects, which needs no handling.
const ignoreError = () => undefined;

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreError);
}
