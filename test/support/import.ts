import type { TestContext } from './test-context'
import type { PickedDocument } from '@/platform/documents'
import type { ImportChoices } from '@/services/import/import-plan'
import { readdirSync, readFileSync } from 'node:fs'
import { createDocument } from '@dev/fakes/fake-documents'
import { mapValues } from 'es-toolkit'
import { strToU8, zipSync } from 'fflate'
import { listImports } from '@/db/import/imports'
import { applyImport, planImport } from '@/services/import/import-file'
import { undoImport } from '@/services/import/undo-import'

const SAMPLE_DIRECTORY = 'test/fixtures/import'

export function readSampleText(fileName: string): string {
  return readFileSync(`${SAMPLE_DIRECTORY}/${fileName}`, 'utf8')
}

export function createTextDocument(...lines: string[]): PickedDocument {
  return createDocument('export.csv', strToU8(lines.join('\n')))
}

export function readSample(fileName: string): PickedDocument {
  return { ...createTextDocument(readSampleText(fileName)), name: fileName }
}

export function createZipDocument(textByPath: Record<string, string>): PickedDocument {
  return createDocument('loop.zip', zipSync(mapValues(textByPath, text => strToU8(text))))
}

export function readLoopSampleTexts(): Record<string, string> {
  const paths = readdirSync(`${SAMPLE_DIRECTORY}/loop`, { recursive: true, encoding: 'utf8' })
  return Object.fromEntries(paths.filter(path => path.endsWith('.csv')).map(path => [path, readSampleText(`loop/${path}`)]))
}

export async function importDocument(context: TestContext, document: PickedDocument, choices?: ImportChoices) {
  const plan = await planImport(context, document, choices)
  await applyImport(context, plan)
  return plan
}

/** `importIndex` 0 is the newest import. */
export async function undoImportAtIndex(context: TestContext, importIndex: number) {
  await undoImport(context, (await listImports(context.database))[importIndex]!)
}
