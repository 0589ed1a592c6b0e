import type { LocalDate, Weekday } from './date'
import type { Translate } from './translate'
import type { DistanceUnit, WeightUnit } from './units'
import { memoize } from 'es-toolkit/function/memoize'
import { addDaysToDate, countDaysBetween, getMinuteOfDay, toUtcWallTime } from './date'
import { roundHalfUp } from './number'
import { convertFromKg, convertFromMeters } from './units'

const DATE_STYLES = {
  /** 8 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 8 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Friday 8 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 8 Jan */
  weekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Jan */
  monthShort: { month: 'short' },
  weekdayLong: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

type DateStyle = keyof typeof DATE_STYLES
type WeekdayStyle = 'weekdayLong' | 'weekdayShort' | 'weekdayNarrow'

const REFERENCE_SUNDAY = '2023-01-01'
const RELATIVE_DATE_KEYS = new Map([[-1, 'dates.yesterday'], [0, 'dates.today'], [1, 'dates.tomorrow']] as const)

export interface FormatterOptions {
  languageTag: string
  uses24HourClock: boolean
  weightUnit: WeightUnit
  distanceUnit: DistanceUnit
}

function createDateFormatters({ languageTag, uses24HourClock }: FormatterOptions, t: Translate) {
  // A cached formatter keeps the time zone of its creation, so it formats the local wall time as UTC.
  const createFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' })
  const getDateFormat = memoize((style: DateStyle) => createFormat(DATE_STYLES[style]))
  const timeFormat = createFormat({ hour: 'numeric', minute: '2-digit', hourCycle: uses24HourClock ? 'h23' : 'h12' })

  function formatDate(date: LocalDate, style: DateStyle = 'medium') {
    return getDateFormat(style).format(toUtcWallTime(date))
  }

  function formatMinuteOfDay(minuteOfDay: number) {
    return timeFormat.format(toUtcWallTime(REFERENCE_SUNDAY, minuteOfDay))
  }

  return {
    formatDate,
    formatMinuteOfDay,
    formatTime: (instant: number) => formatMinuteOfDay(getMinuteOfDay(instant)),
    formatWeekday: (weekday: Weekday, style: WeekdayStyle = 'weekdayLong') =>
      formatDate(addDaysToDate(REFERENCE_SUNDAY, weekday), style),
    /** "Yesterday", "Today" or "Tomorrow"; otherwise the date, with its year when that is not the current one. */
    formatRelativeDate(date: LocalDate, todayDate: LocalDate): string {
      const key = RELATIVE_DATE_KEYS.get(countDaysBetween(todayDate, date) as -1 | 0 | 1)
      if (key)
        return t(key)
      return formatDate(date, date.slice(0, 4) === todayDate.slice(0, 4) ? 'weekdayAndDate' : 'medium')
    },
  }
}

/** "45 s", "12 min", "2 h" or "1 h 5 min". */
function formatDuration(durationSec: number, t: Translate): string {
  if (durationSec > 0 && durationSec < 60)
    return t('units.seconds', { seconds: Math.floor(durationSec) })
  const totalMinutes = Math.round(durationSec / 60)
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  if (hours === 0)
    return t('units.minutes', { minutes })
  return minutes === 0 ? t('units.hours', { hours }) : t('units.hoursMinutes', { hours, minutes })
}

/** The no-break space keeps the number and `unit` on one line. */
function appendUnit(numberText: string, unit: string): string {
  return `${numberText}\u00A0${unit}`.trim()
}

export function createFormatters(options: FormatterOptions, t: Translate) {
  const { languageTag, weightUnit, distanceUnit } = options
  const getNumberFormat = memoize((fractionDigitCount: number | undefined) => new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: fractionDigitCount ?? 0,
    maximumFractionDigits: fractionDigitCount ?? 2,
  }))

  /** Shows exactly `fractionDigitCount` decimals, or up to two when it is omitted. */
  function formatNumber(value: number, fractionDigitCount?: number) {
    // On iOS, NumberFormat rounds half to even.
    return getNumberFormat(fractionDigitCount).format(roundHalfUp(value, fractionDigitCount ?? 2))
  }

  return {
    ...createDateFormatters(options, t),
    formatDuration: (durationSec: number) => formatDuration(durationSec, t),
    formatNumber,
    /** `unit` is the user's own text, and can be ''. */
    formatAmount: (amount: number, unit: string) => appendUnit(formatNumber(amount), unit),
    formatWeight: (weightKg: number) => appendUnit(formatNumber(convertFromKg(weightKg, weightUnit)), weightUnit),
    /** A total of weight × reps, without decimals. */
    formatVolume: (volumeKg: number) => appendUnit(formatNumber(convertFromKg(volumeKg, weightUnit), 0), weightUnit),
    formatDistance: (distanceM: number) => appendUnit(formatNumber(convertFromMeters(distanceM, distanceUnit)), distanceUnit),
  }
}

export type Formatters = ReturnType<typeof createFormatters>
