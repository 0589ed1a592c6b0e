import type { TripDetails } from '@contracts/trips'
import type { LocalDate } from '@/domain/date'
import type { ExpenseDraft } from '@/domain/trips/trip'
import type { ServiceContext } from '@/services/dependencies'
import { createSamplePhotoUri } from '@dev/fakes/fake-photo-picker'
import { upsertBases } from '@/db/trips/record-bases'
import { findTrip, listMembers } from '@/db/trips/trips'
import { updateCountryMark } from '@/db/trips/visited-countries'
import { addDaysToDate } from '@/domain/date'
import { addAlbumPhotos } from '@/services/albums/album-photos'
import { getTodayDate } from '@/services/calendar'
import { createTrip, saveExpense, saveTripDetails } from '@/services/trips/edit-trip'
import { createAttachment } from '@/services/trips/trip-attachments'

const TRIP_DAY_COUNT = 8

interface SampleTrip {
  name: string
  startOffsetDays: number
  countryCodes: string[]
  memberNames: string[]
}

interface SampleExpense extends Pick<ExpenseDraft, 'description' | 'amountMinorUnits' | 'category' | 'splitMode'> {
  /** Defaults to EUR. */
  currencyCode?: string
  /** The weights or minor units of an unequal split, in member order. */
  memberValues?: number[]
}

const SAMPLE_EXPENSES: SampleExpense[] = [
  { description: 'Rail passes', amountMinorUnits: 84_800, category: 'transport' },
  { description: 'Hostel', amountMinorUnits: 31_200, category: 'lodging', splitMode: 'weighted', memberValues: [2, 1, 1, 1] },
  { description: 'Groceries', amountMinorUnits: 6437, category: 'groceries' },
  { description: 'Fondue night', amountMinorUnits: 14_250, currencyCode: 'CHF', category: 'food' },
  { description: 'Cable car', amountMinorUnits: 22_000, currencyCode: 'CHF', category: 'transport' },
  { description: 'Pizza', amountMinorUnits: 7100, category: 'food', splitMode: 'exact', memberValues: [1450, 2100, 1650, 1900] },
  { description: 'Delayed train', amountMinorUnits: -6000, category: 'transport' },
]

const SAMPLE_TRIPS: SampleTrip[] = [
  { name: 'Alps by train', startOffsetDays: -12, countryCodes: ['FR', 'CH', 'IT'], memberNames: ['Ana', 'Ben', 'Chloe', 'Dev'] },
  { name: 'Japan in spring', startOffsetDays: 80, countryCodes: ['JP'], memberNames: ['Ana', 'Ben'] },
  { name: 'South-East Asia', startOffsetDays: -200, countryCodes: ['TH', 'VN', 'SG', 'ID'], memberNames: [] },
  { name: 'Andes', startOffsetDays: -520, countryCodes: ['PE', 'CL', 'AR'], memberNames: [] },
]

/** The state of a formerly shared trip that a friend renamed while the user was renaming it too. */
async function loadSampleConflict(context: ServiceContext, tripId: string, details: TripDetails) {
  await upsertBases(context.database, tripId, [{ recordKind: 'details', recordId: tripId, record: details, version: 1 }])
  await saveTripDetails(context, { tripId, details: { ...details, name: 'Patagonia' }, original: { ...details, name: 'Peru' } })
}

async function loadSampleExpenses(context: ServiceContext, tripId: string, startDate: LocalDate) {
  const participantIds = (await listMembers(context.database, tripId)).map(member => member.id)
  for (const [expenseIndex, { memberValues = [], ...fields }] of SAMPLE_EXPENSES.entries()) {
    const draft: ExpenseDraft = {
      id: context.generateId(),
      kind: 'expense',
      date: addDaysToDate(startDate, Math.floor(expenseIndex / 2)),
      payerId: participantIds[expenseIndex % participantIds.length]!,
      currencyCode: 'EUR',
      participantIds,
      splitValues: Object.fromEntries(memberValues.map((value, memberIndex) => [participantIds[memberIndex], value])),
      ...fields,
    }
    await saveExpense(context, { tripId, draft })
  }
}

async function loadSampleAttachments(context: ServiceContext, tripId: string) {
  const trip = (await findTrip(context.database, tripId))!
  const albumId = await createAttachment(context, { trip, field: 'albumId' })
  await addAlbumPhotos(context, { albumId, sourceUris: [15, 16].map(createSamplePhotoUri) })
  await createAttachment(context, { trip, field: 'packingNoteId' })
}

export async function loadTripsSamples(context: ServiceContext) {
  await updateCountryMark(context.database, { code: 'ES', isMarked: true })
  for (const { name, startOffsetDays, countryCodes, memberNames } of SAMPLE_TRIPS) {
    const startDate = addDaysToDate(getTodayDate(context), startOffsetDays)
    const details = { name, startDate, endDate: addDaysToDate(startDate, TRIP_DAY_COUNT), countryCodes }
    const tripId = context.generateId()
    await createTrip(context, { tripId, details, memberNames, ownName: memberNames[0] })
    if (name === 'Andes')
      await loadSampleConflict(context, tripId, details)
    if (name === 'Alps by train') {
      await loadSampleExpenses(context, tripId, startDate)
      await loadSampleAttachments(context, tripId)
    }
  }
}
