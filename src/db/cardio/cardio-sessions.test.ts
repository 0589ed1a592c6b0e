import type { Database } from '@/db/database'
import { createRun } from '@test/support/cardio'
import { createTestContext } from '@test/support/test-context'
import { range } from 'es-toolkit'
import { toTimeRange } from '@/domain/date'
import { getCardioTotals, insertCardioSessions, listCardioPage } from './cardio-sessions'

let database: Database
beforeEach(async () => {
  database = (await createTestContext()).database
})

describe('getCardioTotals', () => {
  const week = toTimeRange({ startDate: '2027-01-11', endDate: '2027-01-17' })

  it('adds up the finished sessions that started within the range', async () => {
    await insertCardioSessions(database, [
      { ...createRun({ id: 'active', daysAgo: 0 }), endedAt: null },
      createRun({ id: 'tuesday', daysAgo: 1 }),
      createRun({ id: 'monday', daysAgo: 2 }),
      createRun({ id: 'sunday', daysAgo: 3 }),
    ])

    expect(await getCardioTotals(database, week)).toEqual({ durationSec: 3600, distanceM: 10_000 })
  })

  it('has no distance without sessions', async () => {
    expect(await getCardioTotals(database, week)).toEqual({ durationSec: 0, distanceM: null })
  })
})

describe('listCardioPage', () => {
  it('pages through sessions that share a start', async () => {
    await insertCardioSessions(database, range(35).map(index => createRun({ id: `run-${index}` })))

    const firstPage = await listCardioPage(database, null)
    const secondPage = await listCardioPage(database, firstPage.at(-1)!)

    expect([firstPage.length, secondPage.length]).toEqual([30, 5])
  })
})
