import type { ImportCounts } from '@/domain/import/import'
import { useTranslation } from 'react-i18next'
import { IMPORT_COUNT_NAMES } from '@/domain/import/import'

/** Returns a function that formats counts as "2 workouts, 6 sets". */
export function useCountFormatter() {
  const { t } = useTranslation('import')
  return (counts: ImportCounts) =>
    IMPORT_COUNT_NAMES.filter(name => counts[name]).map(name => t(`amounts.${name}`, { count: counts[name]! })).join(', ')
}
