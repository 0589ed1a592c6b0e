import type { TestContext } from '@test/support/test-context'
import { createTextDocument, importDocument, readSample, readSampleText, undoImportAtIndex } from '@test/support/import'
import { seedJournalEntry } from '@test/support/journal'
import { createTestContext } from '@test/support/test-context'
import { listJournalPage } from '@/db/journal/entries'
import { listJournalTags } from '@/db/journal/tags'
import { deleteJournalEntry } from '@/services/journal/journal-editor'
import { planImport } from './import-file'

const CHOICES = { moods: { 'wiped out': 2 } } as const
const HEADER = 'full_date,date,weekday,time,mood,activities,note'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

const listEntries = () => listJournalPage(context.database, {}, null)
const listOwnTags = async () => (await listJournalTags(context.database)).filter(tag => tag.name !== null)

describe('daylio.csv', () => {
  it('asks for the meaning of a custom mood', async () => {
    expect(await planImport(context, readSample('daylio.csv')))
      .toMatchObject({ hasOpenQuestions: true, unknownMoods: [{ label: 'wiped out', entryCount: 1 }] })
  })

  it('stores three entries, two of them on one date', async () => {
    await importDocument(context, readSample('daylio.csv'), CHOICES)

    expect(await listEntries()).toMatchObject([
      { date: '2026-02-11', minuteOfDay: 1300, mood: 5, text: 'Pizza night\n\nMade dough, burnt one.' },
      { date: '2026-02-11', minuteOfDay: 425, mood: 3, text: '' },
      { date: '2026-02-09', minuteOfDay: 1395, mood: 2, text: 'Late shift' },
    ])
  })

  it('uses a default tag and creates the other', async () => {
    await importDocument(context, readSample('daylio.csv'), CHOICES)

    const ownTags = await listOwnTags()
    expect(ownTags).toMatchObject([{ name: 'cooking' }])
    expect(new Set((await listEntries())[0]?.tagIds)).toEqual(new Set(['friends', ownTags[0]!.id]))
  })

  it('adds only a later entry, also one in the minute of a known entry', async () => {
    await importDocument(context, readSample('daylio.csv'), CHOICES)
    const laterText = readSampleText('daylio.csv').replace('\n', '\n2026-02-11,,,9:40 PM,good,,,Later\n')

    await importDocument(context, createTextDocument(laterText))

    expect((await listEntries()).map(entry => entry.mood)).toEqual([4, 5, 3, 2])
  })

  it('keeps the user’s entry and its imported tag on undo', async () => {
    await importDocument(context, readSample('daylio.csv'), CHOICES)
    const tagIds = (await listOwnTags()).map(tag => tag.id)
    const id = await seedJournalEntry(context, { tagIds })

    await undoImportAtIndex(context, 0)

    expect(await listEntries()).toMatchObject([{ id, tagIds }])
  })
})

describe('an imported entry that the user has deleted', () => {
  beforeEach(async () => {
    await importDocument(context, readSample('daylio.csv'), CHOICES)
    await deleteJournalEntry(context, (await listEntries())[0]!.id)
  })

  it('is not imported again', async () => {
    expect(await planImport(context, readSample('daylio.csv')))
      .toMatchObject({ isEmpty: true, duplicateCount: 2, deletedCount: 1 })
  })

  it('is imported with shouldRestoreDeleted', async () => {
    await importDocument(context, readSample('daylio.csv'), { shouldRestoreDeleted: true })

    expect((await listEntries()).map(entry => entry.mood)).toEqual([5, 3, 2])
  })

  it('is a duplicate once it has been restored', async () => {
    await importDocument(context, readSample('daylio.csv'), { shouldRestoreDeleted: true })

    expect(await planImport(context, readSample('daylio.csv'))).toMatchObject({ duplicateCount: 3, deletedCount: 0 })
  })

  it('is imported after an undo of its import', async () => {
    await undoImportAtIndex(context, 0)

    await importDocument(context, readSample('daylio.csv'), CHOICES)

    expect((await listEntries()).map(entry => entry.mood)).toEqual([5, 3, 2])
  })
})

describe('dialects', () => {
  it.each([
    ['an inflected month', 'year,date,weekday,time,mood\n2019,7 września,sobota,21:10,źle', { date: '2019-09-07', mood: 2 }],
    ['a narrow space before PM', `${HEADER}\n2026-02-11,,,3:26\u202FPM,good,,`, { minuteOfDay: 926 }],
    ['a row without its last cell', `${HEADER}\n2026-02-11,,,12:05 am,good,`, { minuteOfDay: 5 }],
    ['an HTML note', `${HEADER}\n2026-02-11,,,10:00,good,,<b>Tea</b> &amp; cake<br>Yes`, { text: 'Tea & cake\nYes' }],
    ['angle brackets in a plain note', `${HEADER}\n2026-02-11,,,10:00,good,,a <b and c> d <3`, { text: 'a <b and c> d <3' }],
  ])('reads %s', async (_description, text, expectedEntry) => {
    await importDocument(context, createTextDocument(text))

    expect(await listEntries()).toMatchObject([expectedEntry])
  })
})
