import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export const haptics = {
  tap: () => void selectionAsync(),
  right: () => void notificationAsync(NotificationFeedbackType.Success),
  wrong: () => void notificationAsync(NotificationFeedbackType.Warning),
};
