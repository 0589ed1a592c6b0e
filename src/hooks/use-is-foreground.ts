import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

/** Stays true behind an iOS system prompt, which makes the app inactive but leaves it visible. */
export function useIsForeground(): boolean {
  const [appState, setAppState] = useState(() => AppState.currentState)
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState)
    return () => subscription.remove()
  }, [])
  return appState !== 'background'
}
