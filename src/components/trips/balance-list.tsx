import type { ReactNode } from 'react'
import type { Balance } from '@/domain/trips/settlement'
import type { Settlement, SuggestedTransfer, Trip } from '@/domain/trips/trip'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/ui/avatar'
import { Button } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Metric, MetricRow } from '@/components/ui/metric'
import { Notice } from '@/components/ui/notice'
import { StackingRow } from '@/components/ui/stacking-row'
import { Text } from '@/components/ui/text'
import { getMemberName } from '@/domain/trips/trip'
import { useSettlementsQuery } from '@/hooks/queries/trips'
import { useBalanceSharing } from '@/hooks/trips/use-balance-sharing'
import { useTripFormatters } from '@/hooks/trips/use-trip-formatters'
import { RepaymentSheet } from './repayment-sheet'

interface SettlementProps {
  trip: Trip
  settlement: Settlement
  /** No currency of the trip has debts. */
  isTripSettled: boolean
  onMarkPaid: (transfer: SuggestedTransfer) => void
}

function getBalanceStyle(amountMinorUnits: number) {
  if (amountMinorUnits === 0)
    return { sign: '', color: 'textSecondary' } as const
  return amountMinorUnits > 0 ? { sign: '+', color: 'success' } as const : { sign: '−', color: 'danger' } as const
}

function BalanceRow({ trip, settlement, balance }: SettlementProps & { balance: Balance }) {
  const { formatMoney } = useTripFormatters()
  const name = getMemberName(trip, balance.memberId)
  const { sign, color } = getBalanceStyle(balance.amountMinorUnits)
  const amountText = sign + formatMoney(Math.abs(balance.amountMinorUnits), settlement.currencyCode)
  return (
    <StackingRow
      accessible
      aria-label={`${name}: ${amountText}`}
      gap="md"
      justify="flex-end"
      leading={<Avatar name={name} size={32} />}
      trailing={<Text variant="bodyBold" color={color} isTabular>{amountText}</Text>}
    >
      <Text>{name}</Text>
    </StackingRow>
  )
}

function TransferList({ trip, settlement, isTripSettled, onMarkPaid }: SettlementProps) {
  const { t } = useTranslation('trips')
  const { formatMoney } = useTripFormatters()
  const { currencyCode, transfers, isMinimal } = settlement
  const settledMessage = t(isTripSettled ? 'balances.settled' : 'balances.settledInCurrency', { currencyCode })
  if (transfers.length === 0)
    return <Notice tone="success" icon="checkmark-circle-outline" message={settledMessage} />
  return (
    <Column>
      <Text variant="smallBold" color="textSecondary">{t(isMinimal ? 'balances.fewest' : 'balances.suggested')}</Text>
      {transfers.map((transfer) => {
        const names = { fromName: getMemberName(trip, transfer.fromMemberId), toName: getMemberName(trip, transfer.toMemberId) }
        return (
          <ListRow
            key={transfer.fromMemberId + transfer.toMemberId}
            title={t('balances.owes', names)}
            subtitle={formatMoney(transfer.amountMinorUnits, currencyCode)}
            trailing={(
              <Button
                label={t('balances.markPaid')}
                accessibilityLabel={t('balances.markPaidNamed', names)}
                variant="secondary"
                isCompact
                onPress={() => onMarkPaid({ ...transfer, currencyCode })}
              />
            )}
          />
        )
      })}
    </Column>
  )
}

function SettlementCard(props: SettlementProps) {
  const { t } = useTranslation('trips')
  const { formatMoney } = useTripFormatters()
  const { currencyCode, spentMinorUnits, balances } = props.settlement
  return (
    <Card>
      <MetricRow>
        <Metric title={t('balances.spent', { currencyCode })} value={formatMoney(spentMinorUnits, currencyCode)} />
      </MetricRow>
      {balances.map(balance => <BalanceRow key={balance.memberId} {...props} balance={balance} />)}
      <Divider />
      <TransferList {...props} />
    </Card>
  )
}

export function BalanceList({ trip, header }: { trip: Trip, header: ReactNode }) {
  const { t } = useTranslation('trips')
  const { data, error } = useSettlementsQuery(trip.id)
  const shareBalances = useBalanceSharing(trip)
  const isTripSettled = !data?.some(settlement => settlement.transfers.length > 0)
  const [paidTransfer, setPaidTransfer] = useState<SuggestedTransfer | null>(null)

  const renderHeaderWithShareButton = (settlements: Settlement[]) => (
    <>
      {header}
      <Button
        icon="share-outline"
        label={t('actions.sendAsText')}
        variant="secondary"
        isCompact
        onPress={() => shareBalances(settlements)}
      />
    </>
  )

  return (
    <>
      <List
        query={{ data: data?.map(settlement => ({ ...settlement, id: settlement.currencyCode })), error }}
        header={data && !isTripSettled ? renderHeaderWithShareButton(data) : header}
        renderItem={settlement => (
          <SettlementCard trip={trip} settlement={settlement} isTripSettled={isTripSettled} onMarkPaid={setPaidTransfer} />
        )}
        emptyState={<EmptyState icon="swap-horizontal" title={t('balances.emptyTitle')} message={t('balances.emptyMessage')} />}
      />
      {paidTransfer && <RepaymentSheet trip={trip} transfer={paidTransfer} onClose={() => setPaidTransfer(null)} />}
    </>
  )
}
