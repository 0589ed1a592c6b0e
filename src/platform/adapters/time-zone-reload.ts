import { reloadAppAsync } from 'expo'
import { getCalendars } from 'expo-localization'
import { AppState } from 'react-native'

/** Hermes caches the UTC offset for the life of its runtime, so only a reload makes `Date` follow a new time zone. */
export function reloadOnTimeZoneChange() {
  const getTimeZone = () => getCalendars()[0].timeZone
  const launchTimeZone = getTimeZone()
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && getTimeZone() !== launchTimeZone)
      void reloadAppAsync('The time zone has changed')
  })
}
