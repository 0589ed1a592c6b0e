import type { TestContext } from '@test/support/test-context'
import type { PickedDocument } from '@/platform/documents'
import { TRIP_RECORD_SCHEMAS } from '@contracts/trips'
import { createDocument } from '@dev/fakes/fake-documents'
import { createTextDocument, createZipDocument, readLoopSampleTexts, readSampleText, undoImportAtIndex } from '@test/support/import'
import { createTestContext } from '@test/support/test-context'
import fc from 'fast-check'
import { z } from 'zod'
import { BACKUP_TABLES } from '@/db/settings/backup-tables'
import { listExpensesById } from '@/db/trips/expenses'
import { listTripPage } from '@/db/trips/trips'
import { UserFacingError } from '@/lib/user-facing-error'
import { applyImport, planImport, revisePlan } from './import-file'

const RUN_OPTIONS = { seed: 20270108, numRuns: 60 }
const TOKENS = [
  ...['', ' ', '"', ',', ';', ':', '\n', '\r', '\\', '|', '-', '€', '😀', 'constructor', '__proto__', 'x'.repeat(2500)],
  ...['0', '-1', '3', '0.001', '1,200', '1e9', '99999999999999', '99999999:00', '9999', '0001', '1969', '31', 'JPY', 'W'],
]
const RULE_PARTS = [
  ...['INTERVAL=0', 'INTERVAL=7', 'INTERVAL=999', 'COUNT=3', 'COUNT=99999999', 'UNTIL=20000101', 'UNTIL=99991231T000000Z'],
  ...['BYDAY=TU', 'BYDAY=5FR', 'BYDAY=-1SU', 'BYDAY=XX', 'BYMONTH=2', 'BYMONTHDAY=30', 'BYMONTHDAY=-31', 'BYSETPOS=-1'],
  ...['BYSETPOS=200', 'BYYEARDAY=366', 'BYWEEKNO=53', 'BYHOUR=1,2', 'WKST=SU'],
]
const ROW_SCHEMAS = BACKUP_TABLES.map(table => ({ ...table, schema: z.array(z.object(table.columns)) }))

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

/** `text` with up to four of its words, numbers or separators replaced. */
function createMutatedText(text: string) {
  const parts = text.match(/\w+|\W/g)!
  const partIndexes = fc.noBias(fc.nat(parts.length - 1))
  const edits = fc.array(fc.tuple(partIndexes, fc.constantFrom(...TOKENS)), { minLength: 1, maxLength: 4 })
  return edits.map(entries => parts.map((part, partIndex) => new Map(entries).get(partIndex) ?? part).join(''))
}

/** A backup must be able to restore the stored rows, and the server to accept the stored expenses. */
async function validateStoredRows() {
  const { database } = context
  for (const { name, schema, exportCondition = 'TRUE' } of ROW_SCHEMAS)
    schema.parse(await database.listRows(`SELECT * FROM ${name} WHERE ${exportCondition}`))
  for (const trip of await listTripPage(database, null))
    z.array(TRIP_RECORD_SCHEMAS.expense).parse(await listExpensesById(database, trip.id))
}

async function expectResultOrNamedError(document: PickedDocument) {
  const firstPlan = await planImport(context, document).catch((error) => {
    if (!(error instanceof UserFacingError))
      throw error
    expect(error.userMessage).not.toMatch(/\{\{|errors\./)
  })
  if (!firstPlan || firstPlan.isEmpty)
    return
  const moods = Object.fromEntries(firstPlan.unknownMoods?.map(({ label }) => [label, 3 as const]) ?? [])
  const choices = { weightUnit: 'lb', distanceUnit: 'mi', moods, shouldCreateTimetable: true } as const
  await applyImport(context, await revisePlan(context, { ...firstPlan, choices }))
  await validateStoredRows().finally(() => undoImportAtIndex(context, 0))
}

describe('a damaged file gives valid rows or a named error', () => {
  it.each([
    'strong-rest-rows.csv',
    'strong-mixed-units.csv',
    'hevy-portuguese.csv',
    'fitnotes-categories.csv',
    'daylio.csv',
    'splitwise.csv',
    'timetable.ics',
  ])('for %s', async (fileName) => {
    const documents = createMutatedText(readSampleText(fileName)).map(text => createTextDocument(text))

    await fc.assert(fc.asyncProperty(documents, expectResultOrNamedError), RUN_OPTIONS)
  })

  it.each(Object.entries(readLoopSampleTexts()))('for %s of the Loop sample', async (path, sampleText) => {
    const documents = createMutatedText(sampleText).map(text => createZipDocument({ ...readLoopSampleTexts(), [path]: text }))

    await fc.assert(fc.asyncProperty(documents, expectResultOrNamedError), RUN_OPTIONS)
  })

  it('for any repeat rule', async () => {
    const frequencies = fc.constantFrom('SECONDLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY')
    const documents = fc.tuple(frequencies, fc.subarray(RULE_PARTS, { maxLength: 3 })).map(([frequency, parts]) =>
      createTextDocument(readSampleText('timetable.ics').replace(/FREQ=.*/, [`FREQ=${frequency}`, ...parts].join(';'))))

    await fc.assert(fc.asyncProperty(documents, expectResultOrNamedError), RUN_OPTIONS)
  })

  it('for random bytes', async () => {
    const documents = fc.uint8Array({ maxLength: 200 }).map(bytes => createDocument('file', bytes))

    await fc.assert(fc.asyncProperty(documents, expectResultOrNamedError), RUN_OPTIONS)
  })
})
