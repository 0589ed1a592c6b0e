import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { StoredImport } from '@/domain/import/import'
import { insertRows } from '@/db/rows'

/** Newest first. */
export async function listImports(executor: SqlExecutor): Promise<StoredImport[]> {
  const rows = await executor.listRows<SqlRow<StoredImport>>(
    'SELECT id, source, file_name AS fileName, imported_at AS importedAt, counts FROM imports ORDER BY rowid DESC',
  )
  return rows.map(row => ({ ...row, counts: JSON.parse(row.counts) }))
}

export function insertImport(executor: SqlExecutor, storedImport: StoredImport) {
  return insertRows(executor, 'imports', [{ ...storedImport, counts: JSON.stringify(storedImport.counts) }])
}
