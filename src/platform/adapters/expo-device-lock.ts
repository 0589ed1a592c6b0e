import type { DeviceLock } from '@/platform/device-lock'
import { authenticateAsync } from 'expo-local-authentication'
import { allowScreenCaptureAsync, disableAppSwitcherProtectionAsync, enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture'
import { Platform } from 'react-native'

const MAX_BLUR_INTENSITY = 1

function applyPreviewProtection(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'ios')
    return isHidden ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync()
  return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync()
}

export function createExpoDeviceLock(): DeviceLock {
  let isPreviewHidden = false
  return {
    async authenticateUser(promptMessage) {
      const result = await authenticateAsync({ promptMessage })
      if (result.success)
        return 'accepted'
      return result.error === 'not_enrolled' || result.error === 'passcode_not_set' ? 'unavailable' : 'refused'
    },
    async setPreviewHidden(isHidden) {
      // The call at launch changes nothing, so it does not evaluate expo-screen-capture.
      if (isHidden === isPreviewHidden)
        return
      isPreviewHidden = isHidden
      await applyPreviewProtection(isHidden)
    },
  }
}
