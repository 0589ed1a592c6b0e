import { NavigationContainerRefContext } from '@react-navigation/native'
import { use, useEffect, useEffectEvent, useState } from 'react'

/** True while the current route differs from the one at the caller's mount. Needs no screen context. */
export function useHasRouteChanged(): boolean {
  const navigation = use(NavigationContainerRefContext)
  const [hasChanged, setHasChanged] = useState(false)

  useEffect(() => {
    const initialRouteKey = navigation?.getCurrentRoute()?.key
    return navigation?.addListener('state', () => setHasChanged(navigation.getCurrentRoute()?.key !== initialRouteKey))
  }, [navigation])

  return hasChanged
}

/** Calls `onRouteChange` each time the route of the caller's mount stops being the current one. */
export function useRouteChangeEffect(onRouteChange: () => void) {
  const hasChanged = useHasRouteChanged()
  const handleRouteChange = useEffectEvent(onRouteChange)
  useEffect(() => {
    if (hasChanged)
      handleRouteChange()
  }, [hasChanged])
}
