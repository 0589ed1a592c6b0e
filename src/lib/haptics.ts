import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics'

export function playHaptic() {
  void impactAsync(ImpactFeedbackStyle.Light)
}

/** For an achievement, such as a met habit or a new record. */
export function playSuccessHaptic() {
  void notificationAsync(NotificationFeedbackType.Success)
}
