import { memoize } from 'es-toolkit/function/memoize'
import { attempt } from 'es-toolkit/util/attempt'
import ICAL from 'ical.js'
import { WINDOWS_TO_IANA_MAP } from 'windows-iana'
import { getMinuteOfDay, MS_PER_DAY, MS_PER_SECOND, toLocalDate, toUtcWallTime } from '@/domain/date'
import { InvalidRowError } from '@/domain/import/import-error'

/** Converts a wall time (see `toUtcWallTime`) in one zone to the phone's wall time at the same instant. */
export type ZoneConverter = (wallTime: number) => number

export function convertFromUtc(instant: number): number {
  return toUtcWallTime(toLocalDate(instant), getMinuteOfDay(instant))
}

export function toIcalTime(wallTime: number) {
  return ICAL.Time.fromDateTimeString(new Date(wallTime).toISOString().slice(0, 19))
}

/** Throws a `RangeError` for an unknown `timeZone`. It reads numeric fields, because Hermes has no reliable `timeZoneName`. */
function createIanaConverter(timeZone: string): ZoneConverter {
  const fields = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const
  const format = new Intl.DateTimeFormat('en-US', { ...fields, hourCycle: 'h23', timeZone })

  function getOffsetMs(instant: number): number {
    const [month = 0, day, year = 0, hour, minute] = format.format(instant).match(/\d+/g)!.map(Number)
    return Date.UTC(year, month - 1, day, hour, minute) - instant
  }

  return (wallTime) => {
    // RFC 5545 gives a skipped or repeated wall time the offset from before the change.
    const offsetsMs = [getOffsetMs(wallTime - MS_PER_DAY), getOffsetMs(wallTime + MS_PER_DAY)] as const
    const offsetMs = offsetsMs.find(candidateMs => getOffsetMs(wallTime - candidateMs) === candidateMs) ?? offsetsMs[0]
    return convertFromUtc(wallTime - offsetMs)
  }
}

function createDefinedConverter(definitionTexts: readonly string[], zoneId: string): ZoneConverter {
  const component = definitionTexts.map(text => ICAL.Component.fromString(text))
    .find(definition => definition.getFirstPropertyValue('tzid') === zoneId)
  // ical.js does not terminate on some rules of other frequencies.
  if (!component || /FREQ=(?!YEARLY)/i.test(component.toString()))
    throw new RangeError(`No usable VTIMEZONE has TZID ${zoneId}`)
  const zone = new ICAL.Timezone(component)
  return wallTime => convertFromUtc(wallTime - zone.utcOffset(toIcalTime(wallTime)) * MS_PER_SECOND)
}

/** Resolves a TZID as an IANA or Windows name, or else by one of the file's VTIMEZONE `definitionTexts`. */
export function createZoneResolver(definitionTexts: readonly string[]): (zoneId: string) => ZoneConverter {
  const localZoneName = new Intl.DateTimeFormat().resolvedOptions().timeZone
  return memoize((zoneId: string) => {
    const windowsZone = WINDOWS_TO_IANA_MAP.find(zone => zone.windowsName === zoneId && zone.territory === '001')
    const zoneName = windowsZone?.iana[0] ?? zoneId
    if (zoneName === localZoneName)
      return (wallTime: number) => wallTime
    const converter = attempt(() => createIanaConverter(zoneName))[1]
      ?? attempt(() => createDefinedConverter(definitionTexts, zoneId))[1]
    if (!converter)
      throw new InvalidRowError('unknownZone', zoneId)
    return converter
  })
}
