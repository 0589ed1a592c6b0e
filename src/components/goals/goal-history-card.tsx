import type { Goal, GoalValue } from '@/domain/goals/goal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { LineChart } from '@/components/ui/chart'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { QueryState } from '@/components/ui/query-state'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useGoalHistoryQuery } from '@/hooks/queries/goals'
import { useFormatters } from '@/hooks/use-formatters'

const RECENT_VALUE_COUNT = 5
const CHART_POINT_COUNT = 60

function HistoryChart({ values }: { values: GoalValue[] }) {
  const { t } = useTranslation('goals')
  const { formatDate } = useFormatters()
  const stride = Math.ceil(values.length / CHART_POINT_COUNT)
  const points = values
    .filter((_value, index) => index % stride === 0 || index === values.length - 1)
    .map(point => ({ ...point, label: formatDate(point.date, 'short') }))
  return points.length > 1 && <LineChart label={t('history.chart')} points={points} />
}

export function GoalHistoryCard({ goal }: { goal: Goal }) {
  const { t } = useTranslation('goals')
  const { formatAmount, formatDate } = useFormatters()
  const query = useGoalHistoryQuery(goal)
  const [isListOpen, setIsListOpen] = useState(false)
  const rows = (query.data ?? []).map(value => ({ ...value, id: value.date })).reverse()
  const emptyState = <Text color="textSecondary">{t('history.empty')}</Text>
  const renderRow = ({ date, value }: GoalValue) =>
    <ListRow key={date} title={formatDate(date)} value={formatAmount(value, goal.unit)} />

  return (
    <Card>
      <Text role="heading" variant="subheading">{t('history.title')}</Text>
      <QueryState query={query}>{values => values.length === 0 ? emptyState : <HistoryChart values={values} />}</QueryState>
      <Column>{rows.slice(0, RECENT_VALUE_COUNT).map(renderRow)}</Column>
      {rows.length > RECENT_VALUE_COUNT && (
        <Button label={t('actions.seeAll')} variant="secondary" isCompact onPress={() => setIsListOpen(true)} />
      )}
      {isListOpen && (
        <Sheet title={t('history.title')} isFullHeight onClose={() => setIsListOpen(false)}>
          <List query={{ ...query, data: rows }} gap={0} renderItem={renderRow} emptyState={emptyState} />
        </Sheet>
      )}
    </Card>
  )
}
