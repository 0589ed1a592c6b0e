import type { TimerKind } from '@/platform/live-timer'
import { Linking } from 'react-native'
import { TIMER_KINDS } from '@/platform/live-timer'

export function getTimerUrl(kind: TimerKind): string {
  return `daykeel://timer/${kind}`
}

export function subscribeToTimerLinks(listener: (kind: TimerKind) => void) {
  function handleUrl(url: string | null) {
    const tappedKind = TIMER_KINDS.find(kind => getTimerUrl(kind) === url)
    if (tappedKind)
      listener(tappedKind)
  }

  void Linking.getInitialURL().then(handleUrl)
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url))
  return () => subscription.remove()
}
