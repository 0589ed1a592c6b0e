import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** Replaces the action of Android Back while `isEnabled`. The handler that was enabled last takes the press. */
export function useBackHandler(onBack: () => void, isEnabled = true) {
  const handleBack = useEffectEvent(onBack)
  useEffect(() => {
    if (!isEnabled)
      return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled])
}
