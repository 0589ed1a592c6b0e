import type { AudioMode } from 'expo-audio'
import { Mutex } from 'async-mutex'
import { once } from 'es-toolkit/function/once'
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio'
import { Platform } from 'react-native'

// Without it, a player's deactivation could complete after a recorder has started, and stop it.
const sessionMutex = new Mutex()
let holderCount = 0

function releaseAudioSession(): Promise<void> {
  return sessionMutex.runExclusive(async () => {
    holderCount--
    // Deactivation lets other apps resume on iOS. On Android it disables playback.
    if (holderCount === 0 && Platform.OS === 'ios')
      await setIsAudioActiveAsync(false)
  })
}

/** Sets `mode` for a player or a recorder. Call the returned function once that has stopped; it never rejects. */
export function acquireAudioSession(mode: Partial<AudioMode>): Promise<() => Promise<void>> {
  return sessionMutex.runExclusive(async () => {
    await setAudioModeAsync(mode)
    holderCount++
    // Deactivation fails during a call, which must not fail the recording that the call interrupted.
    return once(() => releaseAudioSession().catch(console.warn))
  })
}
