import * as Haptics from 'expo-haptics';

const notify = (type: Haptics.NotificationFeedbackType) => () =>
  void Haptics.notificationAsync(type);

export const haptics = {
  tap: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  tick: () => void Haptics.selectionAsync(),
  success: notify(Haptics.NotificationFeedbackType.Success),
  error: notify(Haptics.NotificationFeedbackType.Error),
};
