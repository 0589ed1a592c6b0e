import type { ReactNode } from 'react'
import type { Trip, TripTotals } from '@/domain/trips/trip'
import { useTranslation } from 'react-i18next'
import { Card, Divider } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { LabelledBar } from '@/components/ui/labelled-bar'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Metric, MetricRow } from '@/components/ui/metric'
import { Text } from '@/components/ui/text'
import { getMemberName } from '@/domain/trips/trip'
import { useTripTotalsQuery } from '@/hooks/queries/trips'
import { useTripFormatters } from '@/hooks/trips/use-trip-formatters'
import { useTheme } from '@/hooks/use-theme'

function TotalsCard({ trip, totals }: { trip: Trip, totals: TripTotals }) {
  const { t } = useTranslation('trips')
  const { colors } = useTheme()
  const { formatMoney } = useTripFormatters()
  const { currencyCode, categories, members } = totals
  const formatAmount = (amountMinorUnits: number) => formatMoney(amountMinorUnits, currencyCode)
  const largestMinorUnits = Math.max(1, ...categories.map(total => total.amountMinorUnits))

  return (
    <Card>
      <MetricRow>
        <Metric title={t('balances.spent', { currencyCode })} value={formatAmount(totals.amountMinorUnits)} />
      </MetricRow>
      {categories.map(({ category, amountMinorUnits }) => (
        <LabelledBar
          key={category}
          label={t(`categories.${category}`)}
          value={formatAmount(amountMinorUnits)}
          fraction={Math.max(0, amountMinorUnits) / largestMinorUnits}
          color={colors.accent}
        />
      ))}
      <Divider />
      <Column>
        <Text variant="smallBold" color="textSecondary">{t('totals.shares')}</Text>
        {members.map(({ memberId, shareMinorUnits, spentMinorUnits }) => (
          <ListRow
            key={memberId}
            title={getMemberName(trip, memberId)}
            subtitle={t('totals.paid', { amount: formatAmount(spentMinorUnits) })}
            value={formatAmount(shareMinorUnits)}
          />
        ))}
      </Column>
    </Card>
  )
}

export function TotalsList({ trip, header }: { trip: Trip, header: ReactNode }) {
  const { t } = useTranslation('trips')
  const { data, error } = useTripTotalsQuery(trip.id)
  return (
    <List
      query={{ data: data?.map(totals => ({ ...totals, id: totals.currencyCode })), error }}
      header={header}
      renderItem={totals => <TotalsCard trip={trip} totals={totals} />}
      emptyState={<EmptyState icon="pie-chart-outline" title={t('expense.emptyTitle')} message={t('totals.emptyMessage')} />}
    />
  )
}
