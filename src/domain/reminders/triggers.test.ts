import type { Reminder } from './reminder'
import { range } from 'es-toolkit'
import { addDaysToDate, toInstant, toLocalDate } from '@/domain/date'
import { listReminderTriggers } from './triggers'

const TODAY = '2027-01-13'

/** Returns `date repeat` for each trigger of an 18:00 reminder on `dayOffsets`, as seen at 10:00 today. */
function summarizeTriggers(dayOffsets: number[], isEndless = true) {
  const fireTimes = dayOffsets.map(dayOffset => toInstant(addDaysToDate(TODAY, dayOffset), 18 * 60))
  const reminder: Reminder = { itemId: 'id', title: '', getBody: () => '', fireTimes, isEndless, target: { name: 'Tabs' } }
  return listReminderTriggers([reminder], toInstant(TODAY, 10 * 60))
    .map(({ fireAt, repeat = 'once' }) => `${toLocalDate(fireAt)} ${repeat}`)
}

describe('listReminderTriggers', () => {
  it('uses one daily trigger for every day from today', () => {
    expect(summarizeTriggers(range(51))).toEqual(['2027-01-13 daily'])
  })

  it('uses a weekly trigger per chosen weekday', () => {
    expect(summarizeTriggers([0, 2, 7, 9, 14, 16])).toEqual(['2027-01-13 weekly', '2027-01-15 weekly'])
  })

  it('uses single triggers for the weekday whose next time is left out', () => {
    expect(summarizeTriggers([2, 7, 9, 14, 16])).toEqual(['2027-01-15 weekly', '2027-01-20 once', '2027-01-27 once'])
  })

  it('does not repeat across a gap', () => {
    expect(summarizeTriggers([0, 7, 21])).toEqual(['2027-01-13 once', '2027-01-20 once', '2027-02-03 once'])
  })

  it('does not repeat a reminder that ends', () => {
    expect(summarizeTriggers([0, 1], false)).toEqual(['2027-01-13 once', '2027-01-14 once'])
  })
})
