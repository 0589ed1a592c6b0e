import type { PickedDocument } from '@/platform/documents'
import type { ImportPlan } from '@/services/import/import-file'
import type { ProgressListener } from '@/services/import/import-plan'
import { countUndoLosses } from '@/db/import/delete-import'
import { listImports } from '@/db/import/imports'
import { rootKeys } from '@/lib/query-keys'
import { applyImport, planImport, revisePlan } from '@/services/import/import-file'
import { undoImport } from '@/services/import/undo-import'
import { useDatabaseQuery, useServiceMutation } from './base'

export function useImportsQuery() {
  return useDatabaseQuery(rootKeys.imports, listImports)
}

export function usePlanImportMutation(onProgress: ProgressListener) {
  return useServiceMutation(
    (context, document: PickedDocument) => planImport(context, document, {}, onProgress),
    { isErrorHandled: true },
  )
}

export function useRevisePlanMutation() {
  return useServiceMutation(revisePlan)
}

export function useApplyImportMutation(onProgress: ProgressListener) {
  return useServiceMutation((context, plan: ImportPlan) => applyImport(context, plan, onProgress))
}

export function useCountUndoLossesMutation() {
  return useServiceMutation(({ database }, importId: string) => countUndoLosses(database, importId))
}

export function useUndoImportMutation() {
  return useServiceMutation(undoImport)
}
