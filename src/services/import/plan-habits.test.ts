import type { TestContext } from '@test/support/test-context'
import { seedHabit } from '@test/support/habits'
import { createZipDocument, importDocument, readLoopSampleTexts, undoImportAtIndex } from '@test/support/import'
import { createTestContext } from '@test/support/test-context'
import { mapKeys } from 'es-toolkit'
import { insertHabitLogs } from '@/db/habits/habit-logs'
import { deleteHabitNote, listHabitNotes } from '@/db/habits/habit-notes'
import { getHabitRecords } from '@/db/habits/habit-records'
import { deleteHabitSkip } from '@/db/habits/habit-skips'
import { deleteHabit, listHabits, upsertHabits } from '@/db/habits/habits'

const SAMPLE_TEXTS = readLoopSampleTexts()
const ALL_DATES = { startDate: '2000-01-01', endDate: '2099-01-01' }

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

function importSample(overrides: Record<string, string> = {}) {
  return importDocument(context, createZipDocument({ ...SAMPLE_TEXTS, ...overrides }))
}

function importEditedHabits(searchText: string, replacementText: string) {
  return importSample({ 'Habits.csv': SAMPLE_TEXTS['Habits.csv']!.replace(searchText, replacementText) })
}

async function loadHabits(isArchived = false) {
  const { database } = context
  return Promise.all((await listHabits(database, { isArchived })).map(async habit => ({
    ...habit,
    ...await getHabitRecords(database, habit.id, ALL_DATES),
    notes: await listHabitNotes(database, habit.id, ALL_DATES),
  })))
}

describe('the Loop sample', () => {
  beforeEach(() => importSample())

  it('stores a weekly habit with its logs, skip and note', async () => {
    expect((await loadHabits())[0]).toMatchObject({
      name: 'Stretch',
      period: 'weekly',
      targetCount: 3,
      habitLogs: [{ date: '2026-04-08', count: 1 }, { date: '2026-04-06', count: 1 }],
      skips: [{ reason: 'skip', startDate: '2026-04-07' }],
      notes: [{ date: '2026-04-08', text: 'Hamstrings' }],
    })
  })

  it('stores a numerical habit with its amounts', async () => {
    expect((await loadHabits())[1])
      .toMatchObject({ name: 'Water', period: 'daily', targetCount: 2, unit: 'l', habitLogs: [{ count: 2.25 }, { count: 1.5 }] })
  })

  it('leaves no extracted file', () => {
    expect(context.fileStore.listAllFiles()).toEqual([])
  })

  it('adds nothing a second time, also from a zip with a root directory', async () => {
    const document = createZipDocument(mapKeys(SAMPLE_TEXTS, (_, path) => `Loop Habits/${path}`))

    expect(await importDocument(context, document)).toMatchObject({ isEmpty: true, duplicateCount: 5 })
  })

  it('does not import a habit again that the user has deleted', async () => {
    await deleteHabit(context.database, (await loadHabits())[0]!.id)

    expect(await importSample()).toMatchObject({ isEmpty: true, deletedCount: 1 })
  })

  it.each([
    ['skip', deleteHabitSkip, '2026-04-07'],
    ['note', deleteHabitNote, '2026-04-08'],
  ])('does not import a %s again that the user has deleted', async (_description, deleteRecord, date) => {
    await deleteRecord(context.database, { habitId: (await loadHabits())[0]!.id, date })

    expect(await importSample()).toMatchObject({ isEmpty: true, duplicateCount: 4, deletedCount: 1 })
  })

  it('imports a deleted habit with its days when shouldRestoreDeleted is set', async () => {
    await deleteHabit(context.database, (await loadHabits())[0]!.id)

    const { counts } = await importDocument(context, createZipDocument(SAMPLE_TEXTS), { shouldRestoreDeleted: true })

    expect(counts).toEqual({ habits: 1, habitLogs: 2, habitSkips: 1, habitNotes: 1 })
  })

  describe('with a later export', () => {
    beforeEach(() => importSample({ '002 Water/Checkmarks.csv': '2026-04-09,500\n2026-04-08,2250' }))

    it('adds the new day', async () => {
      expect((await loadHabits())[1]?.habitLogs.map(log => log.count)).toEqual([0.5, 2.25, 1.5])
    })

    it('imports a habit again that an undo of the first import has deleted', async () => {
      await undoImportAtIndex(context, 1)

      await importSample()

      expect((await loadHabits()).map(habit => habit.name)).toEqual(['Water', 'Stretch'])
    })

    it('deletes the habit once both imports are undone, oldest first', async () => {
      await undoImportAtIndex(context, 1)
      expect(await loadHabits()).toMatchObject([{ name: 'Water' }])

      await undoImportAtIndex(context, 0)

      expect(await loadHabits()).toEqual([])
    })
  })

  it('keeps a habit, and the amount that the user added to an imported day, on undo', async () => {
    const habitId = (await loadHabits())[1]!.id
    await insertHabitLogs(context.database, [{ habitId, date: '2026-04-08', count: 1 }])

    await undoImportAtIndex(context, 0)

    expect(await loadHabits()).toMatchObject([{ name: 'Water', habitLogs: [{ date: '2026-04-08', count: 1 }] }])
  })
})

describe('mapping', () => {
  it('names a frequency without an exact equivalent', async () => {
    expect((await importEditedHabits(',3,7,', ',2,3,')).notices).toEqual([
      '“Stretch” is 2 times every 3 days in Loop. Daykeel has no exact equivalent, so it becomes 4 times a week.',
    ])
  })

  it('archives a habit from the day after its last record', async () => {
    await importEditedHabits('2.0,false', '2.0,true')

    expect(await loadHabits(true)).toMatchObject([{ name: 'Water', skips: [{ reason: 'archive', startDate: '2026-04-09' }] }])
  })

  it('makes a day above a maximum the relapse of an anti-habit', async () => {
    await importEditedHabits('AT_LEAST', 'AT_MOST')

    expect((await loadHabits())[1]).toMatchObject({
      kind: 'anti',
      habitLogs: [{ date: '2026-04-08', count: 1 }],
      notes: [{ text: '2.25 l' }, { text: '1.5 l' }],
    })
  })

  it('reads the older format without types or headers', async () => {
    await importDocument(context, createZipDocument({
      'Habits.csv': 'Position,Name,Question,Description,NumRepetitions,Interval,Color\n001,Бег,,,1,1,#FF8F00',
      '001/Checkmarks.csv': '2020-01-03,2\n2020-01-02,1\n2020-01-01,0',
    }))

    expect(await loadHabits()).toMatchObject([{ name: 'Бег', period: 'daily', habitLogs: [{ date: '2020-01-03', count: 1 }] }])
  })

  it('names a column that a habit’s file lacks', async () => {
    await expect(importSample({ '002 Water/Checkmarks.csv': 'Date,Notes\n2026-04-08,' }))
      .rejects
      .toMatchObject({ userMessage: expect.stringContaining('no “Value” column') })
  })

  it('continues the user’s habit of the same name without logging a day twice', async () => {
    await seedHabit(context, { name: 'stretch' }, ['2026-04-08'])

    await importSample()

    expect((await loadHabits())[0]?.habitLogs).toEqual([{ date: '2026-04-08', count: 1 }, { date: '2026-04-06', count: 1 }])
  })

  it('continues the user’s habit after it has been renamed', async () => {
    await seedHabit(context, { name: 'stretch' })
    await importSample()
    const [habit] = await listHabits(context.database, { isArchived: false })
    await upsertHabits(context.database, [{ ...habit!, name: 'Mobility' }])

    expect((await importSample()).isEmpty).toBe(true)
  })

  it('creates a second habit for the same name with another unit', async () => {
    await seedHabit(context, { name: 'Water', unit: 'glasses' })

    await importSample()

    expect((await loadHabits()).map(habit => habit.name)).toEqual(['Water', 'Stretch', 'Water (Loop)'])
  })
})
