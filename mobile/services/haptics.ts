import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

export function playHaptic(outcome: 'success' | 'error'): void {
  if (Platform.OS === 'web') return;
  void notificationAsync(
    outcome === 'success'
      ? NotificationFeedbackType.Success
      : NotificationFeedbackType.Error,
  );
}
