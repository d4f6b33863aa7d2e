import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Does nothing on a device without a vibration motor. */
export function playHaptic(kind: keyof typeof HAPTICS): void {
  HAPTICS[kind]().catch(() => undefined);
}
