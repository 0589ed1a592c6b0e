import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/ui/empty-state'

export function SearchEmptyState({ searchText }: { searchText: string }) {
  const { t } = useTranslation('search')
  const state = searchText.trim() === '' ? 'blank' : 'noMatch'
  return <EmptyState icon="search-outline" title={t(`${state}.title`)} message={t(`${state}.message`)} />
}
