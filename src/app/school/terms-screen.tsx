import type { Holiday, Term } from '@/domain/school/term'
import { uniq } from 'es-toolkit/array/uniq'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { HolidaySheet } from '@/components/school/holiday-sheet'
import { TermSheet } from '@/components/school/term-sheet'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { QueryState } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { formatTermName } from '@/domain/school/term'
import { useHolidaysQuery, useTermQuery, useTermsQuery } from '@/hooks/queries/terms'
import { useFormatters } from '@/hooks/use-formatters'
import { i18n } from '@/lib/i18n'

type PeriodRowProps = Pick<Term, 'name' | 'startDate' | 'endDate'> & { onPress: () => void }

function PeriodRow({ name, startDate, endDate, onPress }: PeriodRowProps) {
  const { t } = useTranslation('school')
  const { formatDate } = useFormatters()

  function formatPeriod() {
    if (startDate && endDate)
      return uniq([formatDate(startDate), formatDate(endDate)]).join(' – ')
    if (startDate)
      return t('term.from', { date: formatDate(startDate) })
    return endDate ? t('term.until', { date: formatDate(endDate) }) : t('term.noDates')
  }

  return <ListRow title={name} subtitle={formatPeriod()} hasChevron onPress={onPress} />
}

export function TermsScreen() {
  const { t } = useTranslation('school')
  const termsQuery = useTermsQuery()
  const holidaysQuery = useHolidaysQuery()
  const { data: selectedTerm } = useTermQuery()
  const [termSheet, setTermSheet] = useState<{ term?: Term } | null>(null)
  const [holidaySheet, setHolidaySheet] = useState<{ holiday?: Holiday } | null>(null)
  const renderTerm = (term: Term) =>
    <PeriodRow key={term.id} {...term} name={formatTermName(term, i18n.t)} onPress={() => setTermSheet({ term })} />

  return (
    <Screen title={t('term.screenTitle')} isScrollable={false}>
      <List
        query={holidaysQuery}
        gap={SPACING.sm}
        header={(
          <>
            <SectionHeader title={t('term.listTitle')}>
              <IconButton icon="add" label={t('term.new')} isFilled onPress={() => setTermSheet({})} />
            </SectionHeader>
            <QueryState query={termsQuery}>{terms => <Card isList>{terms.map(renderTerm)}</Card>}</QueryState>
            <SectionHeader title={t('holiday.listTitle')}>
              <IconButton icon="add" label={t('holiday.new')} isFilled onPress={() => setHolidaySheet({})} />
            </SectionHeader>
          </>
        )}
        renderItem={holiday => <Card isList><PeriodRow {...holiday} onPress={() => setHolidaySheet({ holiday })} /></Card>}
        emptyState={<Text color="textSecondary">{t('holiday.empty')}</Text>}
      />
      {termSheet && selectedTerm && <TermSheet {...termSheet} selectedTerm={selectedTerm} onClose={() => setTermSheet(null)} />}
      {holidaySheet && <HolidaySheet {...holidaySheet} onClose={() => setHolidaySheet(null)} />}
    </Screen>
  )
}
