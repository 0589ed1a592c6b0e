import type { TestContext } from '@test/support/test-context'
import { createTextDocument, importDocument, readSample, readSampleText, undoImportAtIndex } from '@test/support/import'
import { createTestContext } from '@test/support/test-context'
import { setTimeZone } from '@test/support/time-zone'
import { deleteEvent, listEventsInRange } from '@/db/agenda/events'
import { listTerms } from '@/db/school/terms'
import { formatTimer } from '@/domain/date'
import { loadAgenda } from '@/services/agenda/agenda-items'
import { planImport } from './import-file'

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' }
const START_LINE = 'DTSTART:20270301T090000'

let context: TestContext
beforeEach(async () => {
  setTimeZone('America/Toronto')
  context = await createTestContext()
})

/** Each of `events` lists the properties of one VEVENT, separated by spaces. */
function createCalendar(...events: string[]) {
  const lines = events.flatMap(event => ['BEGIN:VEVENT', 'UID:1', 'SUMMARY:Lab', ...event.split(/ (?=[A-Z-]+[:;])/), 'END:VEVENT'])
  return createTextDocument('BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR')
}

/** Each as `day time`, or as `day` for the whole day. */
async function listMarchItems(kind = 'event') {
  return Object.values(await loadAgenda(context, MARCH))
    .flatMap(items => items ?? [])
    .filter(item => item.kind === kind)
    .map(({ date, time }) => `${date.slice(8)} ${time ? formatTimer(time.startMinute) : ''}`.trim())
    .sort()
}

describe('timetable.ics', () => {
  it.each([
    ['America/Toronto', ['01 9:00', '15 9:00', '22 9:00', '25', '26'], { series: 1, events: 1 }],
    ['America/Los_Angeles', ['01 6:00', '15 6:00', '22 6:00', '25', '26'], { series: 1, events: 1 }],
    ['Europe/Madrid', ['01 15:00', '15 14:00', '22 14:00', '25', '26'], { events: 4 }],
    ['Pacific/Auckland', ['02 3:00', '16 2:00', '23 2:00', '25', '26'], { events: 4 }],
  ])('gives the local times in %s', async (timeZone, expectedItems, expectedCounts) => {
    setTimeZone(timeZone)

    const { counts } = await importDocument(context, readSample('timetable.ics'))

    expect([await listMarchItems(), counts]).toEqual([expectedItems, expectedCounts])
  })

  it('unescapes the title and ignores the description of the alarm', async () => {
    await importDocument(context, readSample('timetable.ics'))

    expect((await listEventsInRange(context.database, MARCH))[0])
      .toMatchObject({ title: 'Statistics, lecture', location: 'Room 12', note: '' })
  })

  it.each([false, true])('adds nothing again in another zone after shouldCreateTimetable %s', async (shouldCreateTimetable) => {
    await importDocument(context, readSample('timetable.ics'), { shouldCreateTimetable })
    setTimeZone('Europe/Madrid')

    expect((await planImport(context, readSample('timetable.ics'))).isEmpty).toBe(true)
  })

  it('targets the agenda on the date of the first upcoming event', async () => {
    expect((await planImport(context, readSample('timetable.ics'))).target)
      .toEqual({ name: 'Agenda', params: { date: '2027-03-01' } })
  })

  it('adds nothing from an export with new UIDs', async () => {
    await importDocument(context, readSample('timetable.ics'))
    const document = createTextDocument(readSampleText('timetable.ics').replaceAll('UID:', 'UID:new-'))

    expect((await planImport(context, document)).isEmpty).toBe(true)
  })

  it('does not import an event again that the user has deleted', async () => {
    await importDocument(context, readSample('timetable.ics'))
    await deleteEvent(context.database, (await listEventsInRange(context.database, MARCH))[0]!.id)

    await importDocument(context, readSample('timetable.ics'))

    expect(await listMarchItems()).toEqual(['25', '26'])
  })

  describe('as a timetable', () => {
    beforeEach(() => importDocument(context, readSample('timetable.ics'), { shouldCreateTimetable: true }))

    it('has classes on the dates of the lectures', async () => {
      expect(await listMarchItems('class')).toEqual(['01 9:00', '15 9:00', '22 9:00'])
    })

    it('keeps only the other event in the agenda', async () => {
      expect(await listMarchItems()).toEqual(['25', '26'])
    })

    it('is deleted by an undo, with its term and holiday', async () => {
      await undoImportAtIndex(context, 0)

      expect(await Promise.all(['event', 'class', 'holiday'].map(listMarchItems))).toEqual([[], [], []])
      expect(await listTerms(context.database)).toMatchObject([{ id: 'default' }])
    })
  })
})

describe('repeats', () => {
  it.each([
    ['FREQ=DAILY;INTERVAL=3', { frequency: 'daily', repeatInterval: 3, untilDate: null }],
    ['FREQ=DAILY;BYDAY=MO,TU;COUNT=4', { frequency: 'weekly', weekdays: [1, 2], untilDate: '2027-03-09' }],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU;WKST=SU', { frequency: 'weekly', repeatInterval: 2, weekdays: [1, 0] }],
    ['FREQ=WEEKLY;UNTIL=20350305T080000', { frequency: 'weekly', untilDate: '2035-03-04' }],
    ['FREQ=MONTHLY;BYDAY=1MO', { frequency: 'monthly', weekOfMonth: 1 }],
    ['FREQ=YEARLY', { frequency: 'yearly' }],
  ])('stores %s as a series', async (rule, expectedEvent) => {
    await importDocument(context, createCalendar(`${START_LINE} RRULE:${rule}`))

    expect(await listEventsInRange(context.database, MARCH)).toMatchObject([expectedEvent])
  })

  it.each([
    ['COUNT before EXDATE', [`${START_LINE} RRULE:FREQ=WEEKLY;COUNT=3 EXDATE:20270308T090000`], ['01 9:00', '15 9:00']],
    ['a UTC rule across DST', ['DTSTART:20270308T140000Z RRULE:FREQ=WEEKLY;COUNT=2'], ['08 9:00', '15 10:00']],
    ['two days of the month', [`${START_LINE} RRULE:FREQ=MONTHLY;BYMONTHDAY=1,20;COUNT=5`], ['01 9:00', '20 9:00']],
    ['an RDATE', [`${START_LINE} RDATE:20270304T110000`], ['01 9:00', '04 11:00']],
    ['a Windows zone name', ['DTSTART;TZID=Romance Standard Time:20270301T150000'], ['01 9:00']],
    ['a date without VALUE=DATE', ['DTSTART:20270305'], ['05']],
    [
      'a moved and a cancelled occurrence',
      [
        'RECURRENCE-ID:20270308T090000 DTSTART:20270309T130000',
        `${START_LINE} RRULE:FREQ=WEEKLY;COUNT=3`,
        'RECURRENCE-ID:20270315T090000 DTSTART:20270315T090000 STATUS:CANCELLED',
      ],
      ['01 9:00', '09 13:00'],
    ],
  ])('applies %s', async (_description, events, expectedItems) => {
    await importDocument(context, createCalendar(...events))

    expect(await listMarchItems()).toEqual(expectedItems)
  })

  it('names an open rule whose single events end', async () => {
    const { notices } = await planImport(context, createCalendar('DTSTART:20270131T090000 RRULE:FREQ=MONTHLY'))

    expect(notices).toEqual([expect.stringContaining('the next two years: Lab.')])
  })

  it('uses a VTIMEZONE whose TZID is no known name', async () => {
    const offsets = 'BEGIN:STANDARD DTSTART:19700101T000000 TZOFFSETFROM:+0100 TZOFFSETTO:+0100 END:STANDARD'
    const event = 'BEGIN:VEVENT DTSTART;TZID=Own:20270301T150000 END:VEVENT'
    const text = `BEGIN:VCALENDAR BEGIN:VTIMEZONE TZID:Own ${offsets} END:VTIMEZONE ${event} END:VCALENDAR`

    await importDocument(context, createTextDocument(...text.split(' ')))

    expect(await listMarchItems()).toEqual(['01 9:00'])
  })

  it.each([
    ['unknownZone', 'DTSTART;TZID=Mars/Olympus:20270301T090000'],
    ['unsupportedRepeat', `${START_LINE} RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30`],
    ['missingStart', 'LOCATION:Room'],
    ['invalidDate', 'DTSTART:20270231T090000'],
  ])('skips one event as %s and keeps the other', async (reason, event) => {
    expect(await planImport(context, createCalendar(event, START_LINE)))
      .toMatchObject({ counts: { events: 1 }, skipLog: { rows: [{ location: 'Lab', reason }] } })
  })

  it('makes a fortnightly class of single events', async () => {
    const events = ['01', '15', '29'].map(day => `DTSTART:202703${day}T090000 DURATION:PT1H`)

    await importDocument(context, createCalendar(...events), { shouldCreateTimetable: true })

    expect([await listMarchItems('class'), await listMarchItems('holiday')]).toEqual([['01 9:00', '15 9:00', '29 9:00'], []])
  })
})
