import { createTestContext } from '@test/support/test-context'
import { upsertMeasurements } from '@/db/measurements/measurements'
import { loadMeasurementTrend } from './measurement-trend'

async function loadTrend(entries: [string, number][], startDate: string | null) {
  const { database, generateId } = await createTestContext()
  await upsertMeasurements(database, entries.map(([date, value]) => ({ id: generateId(), kind: 'weight', date, value })))
  return loadMeasurementTrend(database, 'weight', startDate)
}

describe('loadMeasurementTrend', () => {
  it('averages a date and the six days before it, even when they precede startDate', async () => {
    expect(await loadTrend([['2027-01-06', 90], ['2027-01-07', 81], ['2027-01-13', 80]], '2027-01-10'))
      .toEqual([{ date: '2027-01-13', value: 80, average: 80.5 }])
  })

  it('counts a date with several entries once', async () => {
    expect(await loadTrend([['2027-01-12', 80], ['2027-01-12', 82], ['2027-01-13', 79]], null))
      .toMatchObject([{ value: 81 }, { value: 79, average: 80 }])
  })
})
