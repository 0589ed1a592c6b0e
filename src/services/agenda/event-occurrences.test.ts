import type { TestContext } from '@test/support/test-context'
import { createEvent, seedEvent } from '@test/support/agenda'
import { createTestContext } from '@test/support/test-context'
import { findEvent, upsertEvent } from '@/db/agenda/events'
import { truncateSeries } from './event-occurrences'

describe('truncateSeries at the first remaining occurrence', () => {
  const event = createEvent({ frequency: 'weekly', excludedDates: ['2027-01-14'] })
  let context: TestContext
  let detachedEventId: string
  beforeEach(async () => {
    context = await createTestContext()
    await upsertEvent(context.database, event)
    detachedEventId = await seedEvent(context, { seriesId: event.id })
    await truncateSeries(context.database, { event, date: '2027-01-21' })
  })

  it('deletes the series', async () => {
    expect(await findEvent(context.database, event.id)).toBeNull()
  })

  it('keeps an earlier detached occurrence', async () => {
    expect(await findEvent(context.database, detachedEventId)).toMatchObject({ seriesId: null })
  })
})
