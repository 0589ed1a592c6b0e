import type { Expense, TripDetails } from '@contracts/trips'
import type { ServiceContext } from '@/services/dependencies'
import { upsertBases } from '@/db/trips/record-bases'
import { listMembers } from '@/db/trips/trips'
import { updateCountryMark } from '@/db/trips/visited-countries'
import { addDaysToDate } from '@/domain/date'
import { getTodayDate } from '@/services/calendar'
import { createTrip, saveExpense, saveTripDetails } from '@/services/trips/edit-trip'

const TRIP_DAY_COUNT = 8

interface SampleTrip {
  name: string
  startOffsetDays: number
  countryCodes: string[]
  memberNames: string[]
  expenses: [description: string, amountMinorUnits: number, currencyCode: string, category: Expense['category']][]
}

const SAMPLE_TRIPS: SampleTrip[] = [
  {
    name: 'Alps by train',
    startOffsetDays: -12,
    countryCodes: ['FR', 'CH', 'IT'],
    memberNames: ['Ana', 'Ben', 'Chloe', 'Dev'],
    expenses: [
      ['Rail passes', 84_800, 'EUR', 'transport'],
      ['Hostel in Chamonix', 31_200, 'EUR', 'lodging'],
      ['Groceries', 6437, 'EUR', 'groceries'],
      ['Fondue night', 14_250, 'CHF', 'food'],
      ['Cable car', 22_000, 'CHF', 'transport'],
      ['Pizza in Milan', 7100, 'EUR', 'food'],
    ],
  },
  { name: 'Japan in spring', startOffsetDays: 80, countryCodes: ['JP'], memberNames: ['Ana', 'Ben'], expenses: [] },
  { name: 'South-East Asia', startOffsetDays: -200, countryCodes: ['TH', 'VN', 'SG', 'ID'], memberNames: [], expenses: [] },
  { name: 'Andes', startOffsetDays: -520, countryCodes: ['PE', 'CL', 'AR'], memberNames: [], expenses: [] },
]

/** The state of a formerly shared trip that a friend renamed while the user was renaming it too. */
async function loadSampleConflict(context: ServiceContext, tripId: string, details: TripDetails) {
  await upsertBases(context.database, tripId, [{ recordKind: 'details', recordId: tripId, record: details, version: 1 }])
  await saveTripDetails(context, { tripId, details: { ...details, name: 'Patagonia' }, original: { ...details, name: 'Peru' } })
}

export async function loadTripsSamples(context: ServiceContext) {
  await updateCountryMark(context.database, { code: 'ES', isMarked: true })
  for (const { name, startOffsetDays, countryCodes, memberNames, expenses } of SAMPLE_TRIPS) {
    const startDate = addDaysToDate(getTodayDate(context), startOffsetDays)
    const details = { name, startDate, endDate: addDaysToDate(startDate, TRIP_DAY_COUNT), countryCodes }
    const tripId = context.generateId()
    await createTrip(context, { tripId, details, memberNames, ownName: memberNames[0] })
    if (name === 'Andes')
      await loadSampleConflict(context, tripId, details)
    const participantIds = (await listMembers(context.database, tripId)).map(member => member.id)
    for (const [index, [description, amountMinorUnits, currencyCode, category]] of expenses.entries()) {
      await saveExpense(context, {
        tripId,
        draft: {
          id: context.generateId(),
          kind: 'expense',
          description,
          date: addDaysToDate(startDate, Math.floor(index / 2)),
          payerId: participantIds[index % participantIds.length]!,
          amountMinorUnits,
          currencyCode,
          participantIds,
          category,
          splitMode: category === 'lodging' ? 'weighted' : 'equal',
          splitValues: Object.fromEntries(participantIds.map((memberId, memberIndex) => [memberId, memberIndex === 0 ? 2 : 1])),
        },
      })
    }
  }
}
