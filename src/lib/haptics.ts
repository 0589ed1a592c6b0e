import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export function playHaptic() {
  void impactAsync(ImpactFeedbackStyle.Light)
}
