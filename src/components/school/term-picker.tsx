import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { SelectRow } from '@/components/ui/select-row'
import { formatTermName, getCurrentTerm } from '@/domain/school/term'
import { useTermsQuery } from '@/hooks/queries/terms'
import { useTodayDate } from '@/hooks/use-clock'
import { useUpdateSettings } from '@/hooks/use-settings'
import { i18n } from '@/lib/i18n'

/** Renders nothing for a single term. Picking the current term makes School follow the calendar again. */
export function TermPicker({ selectedTermId }: { selectedTermId: string }) {
  const { t } = useTranslation('school')
  const updateSettings = useUpdateSettings()
  const todayDate = useTodayDate()
  const { data: terms = [] } = useTermsQuery()

  if (terms.length < 2)
    return null
  return (
    <Card isList>
      <SelectRow
        label={t('term.label')}
        options={terms.map(term => ({ value: term.id, label: formatTermName(term, i18n.t) }))}
        value={selectedTermId}
        onChange={termId => updateSettings({ schoolTermId: termId === getCurrentTerm(terms, todayDate).id ? null : termId })}
      />
    </Card>
  )
}
