import type { SqlExecutor } from '@/db/database'

export async function listMarkedCountryCodes(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.listRows<{ code: string }>('SELECT code FROM marked_countries')
  return rows.map(row => row.code)
}

export async function updateCountryMark(executor: SqlExecutor, { code, isMarked }: { code: string, isMarked: boolean }) {
  await executor.runStatement(
    isMarked ? 'INSERT OR IGNORE INTO marked_countries VALUES (?)' : 'DELETE FROM marked_countries WHERE code = ?',
    [code],
  )
}
