import type { TestContext } from './test-context'
import type { PickedDocument } from '@/platform/documents'
import { readFileSync } from 'node:fs'
import { createDocument } from '@dev/fakes/fake-documents'
import { noop } from 'es-toolkit'
import { exportBackup } from '@/services/settings/export-backup'

export function readFixtureDocument(fixturePath: string): PickedDocument {
  return createDocument(fixturePath, readFileSync(`test/fixtures/${fixturePath}`))
}

/** Returns the archive that an export passes to the share sheet. */
export async function exportDocument(context: TestContext): Promise<PickedDocument> {
  await exportBackup(context, noop)
  return (await context.documents.pickDocument())!
}
