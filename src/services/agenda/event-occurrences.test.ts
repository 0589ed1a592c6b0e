import type { TestContext } from '@test/support/test-context'
import { createEvent, listMonthItems, seedEvent } from '@test/support/agenda'
import { createTestContext } from '@test/support/test-context'
import { findEvent, upsertEvent } from '@/db/agenda/events'
import { getScopeValues } from '@/domain/agenda/series-edit'
import { splitSeries, truncateSeries } from './event-occurrences'

describe('truncateSeries at the first remaining occurrence', () => {
  const event = createEvent({ frequency: 'weekly', excludedDates: ['2027-01-14'] })
  let context: TestContext
  let detachedEventId: string
  beforeEach(async () => {
    context = await createTestContext()
    await upsertEvent(context.database, event)
    detachedEventId = await seedEvent(context, { seriesId: event.id })
    expect(await findEvent(context.database, event.id)).toMatchObject({ id: event.id })
    await truncateSeries(context.database, { event, date: '2027-01-21' })
  })

  it('deletes the series', async () => {
    expect(await findEvent(context.database, event.id)).toBeNull()
  })

  it('keeps an earlier detached occurrence', async () => {
    expect(await findEvent(context.database, detachedEventId)).toMatchObject({ seriesId: null })
  })
})

describe('splitSeries', () => {
  const event = createEvent({ startDate: '2027-01-04', frequency: 'daily', repeatCount: 4, excludedDates: ['2027-01-06'] })
  const occurrence = { event, date: '2027-01-05' }
  let context: TestContext
  let detachedEventId: string
  beforeEach(async () => {
    context = await createTestContext()
    await upsertEvent(context.database, event)
    detachedEventId = await seedEvent(context, { seriesId: event.id, title: 'Moved' })
    const values = { ...getScopeValues(occurrence, 'following'), title: 'Physio' }
    await splitSeries(context.database, { occurrence, values, id: 'later-series' })
  })

  it('keeps the count and the excluded dates across both series', async () => {
    expect(await listMonthItems(context)).toEqual(['04 Dentist', '05 Physio', '07 Physio', '14 Moved'])
  })

  it('moves a later detached occurrence to the new series', async () => {
    expect(await findEvent(context.database, detachedEventId)).toMatchObject({ seriesId: 'later-series' })
  })
})

it('shows a two-day event that repeats until 9999-12-31', async () => {
  const context = await createTestContext()
  await seedEvent(context, { endDate: '2027-01-15', frequency: 'monthly', untilDate: '9999-12-31' })
  expect(await listMonthItems(context)).toEqual(['14 Dentist', '15 Dentist'])
})
