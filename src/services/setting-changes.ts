import type { ServiceContext } from './dependencies'
import type { Settings } from '@/domain/settings/settings'
import type { DataChange } from '@/lib/data-change'

/** The settings that a query or a side effect depends on. Components read settings from the store. */
const SETTING_CHANGES: readonly [keyof Settings, DataChange][] = [
  ['weightUnit', 'units'],
  ['distanceUnit', 'units'],
  ['isStudiesHidden', 'school'],
  ['weekStartsOn', 'habits'],
  ['journalReminderMinute', 'journalReminder'],
]

export function subscribeSettingChanges({ settingsStore, dataChanges }: ServiceContext) {
  settingsStore.subscribe((settings, previousSettings) => {
    for (const [key, change] of SETTING_CHANGES) {
      if (settings[key] !== previousSettings[key])
        dataChanges.emit(change)
    }
  })
}
