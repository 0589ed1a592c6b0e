import { reloadAppAsync } from 'expo'
import { AppState } from 'react-native'
import { reloadOnTimeZoneChange } from './time-zone-reload'

let mockTimeZone = ''

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }))
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockTimeZone }] }))

describe('reloadOnTimeZoneChange', () => {
  it.each([['Europe/Madrid', 0], ['America/Lima', 1]])('on a foreground in %s, reloads %i times', (timeZone, expectedCount) => {
    mockTimeZone = 'Europe/Madrid'
    reloadOnTimeZoneChange()
    const [, handleStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!

    mockTimeZone = timeZone
    handleStateChange('active')

    expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount)
  })
})
