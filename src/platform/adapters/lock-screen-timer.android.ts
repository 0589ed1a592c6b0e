import type { LiveTimer } from '@/platform/live-timer'
import { requireNativeModule } from 'expo'
import { getTimerUrl, subscribeToTimerLinks } from './timer-links'

/** Implemented in modules/live-timer. */
interface LiveTimerModule {
  showTimer: (url: string, phasesJson: string) => Promise<void>
  hideTimer: (url: string) => Promise<void>
}

/** An ongoing chronometer notification per timer. */
export function createLockScreenTimer(): LiveTimer {
  const nativeModule = requireNativeModule<LiveTimerModule>('LiveTimer')
  return {
    showTimer: (kind, { phases }) => nativeModule.showTimer(getTimerUrl(kind), JSON.stringify(phases)),
    hideTimer: kind => nativeModule.hideTimer(getTimerUrl(kind)),
    subscribeToTaps: subscribeToTimerLinks,
  }
}
