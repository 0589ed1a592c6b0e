import type { ImportChoices, ImportWriter, ProgressListener, SourcePlan } from './import-plan'
import type { ParsedFile } from './parse-document'
import type { SqlExecutor } from '@/db/database'
import type { PickedDocument } from '@/platform/documents'
import type { ServiceContext } from '@/services/dependencies'
import { chunk } from 'es-toolkit/array/chunk'
import { noop } from 'es-toolkit/function/noop'
import { pickBy } from 'es-toolkit/object/pickBy'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { insertImportRecords } from '@/db/import/import-records'
import { insertImport, listImports } from '@/db/import/imports'
import { InvalidFileError } from '@/domain/import/import-error'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { yieldIfDue } from '@/lib/yield'
import { commitWrite } from '@/services/commit-write'
import { listImportChanges } from './import-changes'
import { parseDocument } from './parse-document'
import { planEvents } from './plan-events'
import { planHabits } from './plan-habits'
import { planJournal } from './plan-journal'
import { planTrip } from './plan-trip'
import { planWorkouts } from './plan-workouts'

/** What importing a file with `choices` would store. */
export interface ImportPlan extends SourcePlan {
  /** The ID that the stored import gets. */
  id: string
  file: ParsedFile
  fileName: string
  choices: ImportChoices
  isEmpty: boolean
  /** The imports that the file was compared with. */
  previousImportIds: string[]
}

const DEFAULT_BATCH_SIZE = 250

async function listImportIds(executor: SqlExecutor): Promise<string[]> {
  return (await listImports(executor)).map(({ id }) => id)
}

function planSource(context: ServiceContext, file: ParsedFile, fileName: string, choices: ImportChoices): Promise<SourcePlan> {
  switch (file.source) {
    case 'loop': return planHabits(context, file, choices)
    case 'daylio': return planJournal(context, file, choices)
    case 'splitwise': return planTrip(context, file, fileName, choices)
    case 'icalendar': return planEvents(context, file, choices)
    default: return planWorkouts(context, file, choices)
  }
}

/** Plans a file that is already parsed, with other choices. */
export async function revisePlan(
  context: ServiceContext,
  { file, fileName, choices }: Pick<ImportPlan, 'file' | 'fileName' | 'choices'>,
): Promise<ImportPlan> {
  const previousImportIds = await listImportIds(context.database)
  const sourcePlan = await planSource(context, file, fileName, choices)
  const counts = pickBy(sourcePlan.counts, Boolean)
  const isEmpty = Object.keys(counts).length === 0
  return { ...sourcePlan, id: context.generateId(), counts, isEmpty, file, fileName, choices, previousImportIds }
}

function translateFileError({ code, values }: InvalidFileError): string {
  return i18n.t(`errors.${code}`, {
    ...values,
    ns: 'import',
    reason: values.reason && i18n.t(`skipReasons.${values.reason}`, { ns: 'import', value: values.value }),
    appName: values.source && i18n.t(`sources.${values.source}`, { ns: 'import' }),
    items: values.itemName && i18n.t(`items.${values.itemName}`, { ns: 'import' }),
  })
}

/** Reads `document` and stores nothing. Rejects with a `UserFacingError` that names the cause for a file that it cannot use. */
export async function planImport(
  context: ServiceContext,
  document: PickedDocument,
  choices: ImportChoices = {},
  onProgress: ProgressListener = noop,
): Promise<ImportPlan> {
  const file = await parseDocument(context, document, onProgress).catch((error) => {
    throw error instanceof InvalidFileError ? new UserFacingError(error.message, translateFileError(error)) : error
  })
  return revisePlan(context, { file, fileName: document.name, choices })
}

function createImportWriter(transaction: SqlExecutor, importId: string, onProgress: ProgressListener): ImportWriter {
  return {
    transaction,
    insertRecords: (kind, records) => insertImportRecords(transaction, importId, kind, records),
    async storeInBatches(items, storeBatch, batchSize = DEFAULT_BATCH_SIZE) {
      const batches = chunk(items, batchSize)
      for (const [batchIndex, batch] of batches.entries()) {
        await storeBatch(batch)
        onProgress((batchIndex + 1) / batches.length)
        await yieldIfDue()
      }
    },
  }
}

/** Stores `plan` in one transaction, as an import that can be undone. An empty plan stores nothing. */
export async function applyImport(context: ServiceContext, plan: ImportPlan, onProgress: ProgressListener = noop) {
  const { id, file: { source }, fileName, counts } = plan
  if (plan.isEmpty)
    return
  if (plan.hasOpenQuestions)
    throw new UserFacingError('plan.hasOpenQuestions must be false', i18n.t('openQuestions', { ns: 'import' }))
  await commitWrite(context, listImportChanges(source), async (transaction) => {
    if (!isEqual(await listImportIds(transaction), plan.previousImportIds))
      throw new UserFacingError('plan.previousImportIds is outdated', i18n.t('outdatedPlan', { ns: 'import' }))
    await insertImport(transaction, { id, source, fileName, importedAt: context.clock.getNow(), counts })
    await plan.storeRows(createImportWriter(transaction, id, onProgress))
  })
  context.settingsStore.setState({ hasImportedData: true })
}
