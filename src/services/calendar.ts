import type { ServiceContext } from './dependencies'
import type { LocalDate, Weekday } from '@/domain/date'
import { toLocalDate } from '@/domain/date'

export function getTodayDate({ clock }: ServiceContext): LocalDate {
  return toLocalDate(clock.getNow())
}

export function getWeekStartsOn({ settingsStore, deviceLocale }: ServiceContext): Weekday {
  return settingsStore.getState().weekStartsOn ?? deviceLocale.weekStartsOn
}
