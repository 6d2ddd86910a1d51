import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Services } from '../services/types';

export const playHaptic: Services['playHaptic'] = (kind) => {
  const feedback =
    kind === 'success' ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync();
  // A device without a vibration motor must not fail the action that asked for feedback.
  feedback.catch(() => undefined);
};
