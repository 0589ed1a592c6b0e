import type { Expense, Member } from '@contracts/trips'
import type { ReactNode } from 'react'
import type { IconName } from '@/config/icon-name'
import type { Trip } from '@/domain/trips/trip'
import type { TripRecord } from '@/domain/trips/trip-record'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { getMemberName } from '@/domain/trips/trip'
import { isExpense, isMember } from '@/domain/trips/trip-record'
import { useExpensesQuery } from '@/hooks/queries/trips'
import { useTripFormatters } from '@/hooks/trips/use-trip-formatters'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { MemberSheet } from './member-sheet'
import { RepaymentSheet } from './repayment-sheet'
import { UnresolvedChanges } from './unresolved-changes'

const ICON_BY_CATEGORY: Record<Expense['category'], IconName> = {
  food: 'restaurant-outline',
  groceries: 'cart-outline',
  transport: 'bus-outline',
  lodging: 'bed-outline',
  activities: 'ticket-outline',
  shopping: 'bag-outline',
  other: 'receipt-outline',
}

function ExpenseRow({ trip, expense, onPress }: { trip: Trip, expense: Expense, onPress: () => void }) {
  const { t } = useTranslation('trips')
  const { formatMoney } = useTripFormatters()
  const payerName = getMemberName(trip, expense.payerId)
  const participantNames = expense.shares.map(share => getMemberName(trip, share.memberId))
  const summaryKey = expense.amountMinorUnits < 0 ? 'expense.refundSummary' : 'expense.summary'
  const isRepayment = expense.kind === 'repayment'
  return (
    <Card isList>
      <ListRow
        icon={isRepayment ? 'swap-horizontal' : ICON_BY_CATEGORY[expense.category]}
        title={isRepayment ? t('repayment.title') : expense.description}
        subtitle={isRepayment
          ? t('repayment.summary', { fromName: payerName, toName: participantNames[0] })
          : t(summaryKey, { payerName, count: participantNames.length })}
        value={formatMoney(expense.amountMinorUnits, expense.currencyCode)}
        onPress={onPress}
      />
    </Card>
  )
}

export function ExpenseList({ trip, header }: { trip: Trip, header: ReactNode }) {
  const { t } = useTranslation('trips')
  const navigation = useAppNavigation()
  const { formatRelativeDate } = useFormatters()
  const todayDate = useTodayDate()
  const query = useExpensesQuery(trip.id)
  const [editedRepayment, setEditedRepayment] = useState<Expense | null>(null)
  const [editedMember, setEditedMember] = useState<Member | null>(null)

  function openEditor(record: TripRecord) {
    if (isMember(record))
      setEditedMember(record)
    else if (!isExpense(record))
      navigation.navigate('TripEditor', { tripId: trip.id })
    else if (record.kind === 'repayment')
      setEditedRepayment(record)
    else
      navigation.navigate('ExpenseEditor', { tripId: trip.id, expenseId: record.id })
  }

  return (
    <>
      <List
        query={query}
        gap={SPACING.sm}
        header={trip.unresolvedChangeCount > 0 ? <UnresolvedChanges trip={trip} onEdit={openEditor} /> : header}
        renderItem={(expense, index) => (
          <Column gap="sm">
            {expense.date !== query.data?.[index - 1]?.date && (
              <Text role="heading" variant="smallBold" color="textSecondary">{formatRelativeDate(expense.date, todayDate)}</Text>
            )}
            <ExpenseRow trip={trip} expense={expense} onPress={() => openEditor(expense)} />
          </Column>
        )}
        emptyState={(
          <EmptyState
            icon="receipt-outline"
            title={t('expense.emptyTitle')}
            message={t(trip.members.length === 0 ? 'members.emptyMessage' : 'expense.emptyMessage')}
          />
        )}
      />
      {editedRepayment && <RepaymentSheet trip={trip} repayment={editedRepayment} onClose={() => setEditedRepayment(null)} />}
      {editedMember && <MemberSheet tripId={trip.id} member={editedMember} onClose={() => setEditedMember(null)} />}
    </>
  )
}
