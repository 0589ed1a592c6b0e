import type { TripSection } from '@/components/trips/trip-toolbar'
import type { ScreenProps } from '@/config/routes'
import type { Trip } from '@/domain/trips/trip'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BalanceList } from '@/components/trips/balance-list'
import { ExpenseList } from '@/components/trips/expense-list'
import { MemberList } from '@/components/trips/member-list'
import { MemberSheet } from '@/components/trips/member-sheet'
import { RepaymentSheet } from '@/components/trips/repayment-sheet'
import { TotalsList } from '@/components/trips/totals-list'
import { TripMenuButton } from '@/components/trips/trip-menu-button'
import { TripListHeader, TripToolbar } from '@/components/trips/trip-toolbar'
import { Button } from '@/components/ui/button'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { useTripQuery } from '@/hooks/queries/trips'
import { useTripFormatters } from '@/hooks/trips/use-trip-formatters'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useFontScale } from '@/hooks/use-font-scale'

function TripContent({ trip }: { trip: Trip }) {
  const { t } = useTranslation('trips')
  const navigation = useAppNavigation()
  const { formatTripDates } = useTripFormatters()
  const [section, setSection] = useState<TripSection>('expenses')
  const [openSheet, setOpenSheet] = useState<'member' | 'repayment' | null>(null)
  const { isLargeText } = useFontScale()
  const listProps = { trip, header: isLargeText && <TripListHeader trip={trip} /> }

  function getMainAction() {
    if ((section === 'expenses' || section === 'totals') && trip.members.length > 0)
      return { label: t('expense.add'), onPress: () => navigation.navigate('ExpenseEditor', { tripId: trip.id }) }
    if (section === 'balances' && trip.members.length > 1)
      return { label: t('repayment.add'), onPress: () => setOpenSheet('repayment') }
    return { label: t('members.add'), onPress: () => setOpenSheet('member') }
  }

  return (
    <Screen
      title={trip.name}
      subtitle={isLargeText ? undefined : formatTripDates(trip)}
      isScrollable={false}
      actions={<TripMenuButton trip={trip} />}
      footer={<Button icon="add" {...getMainAction()} />}
    >
      <TripToolbar trip={trip} section={section} onSectionChange={setSection} />
      {section === 'expenses' && <ExpenseList {...listProps} />}
      {section === 'balances' && <BalanceList {...listProps} />}
      {section === 'totals' && <TotalsList {...listProps} />}
      {section === 'members' && <MemberList {...listProps} />}
      {openSheet === 'member' && <MemberSheet tripId={trip.id} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'repayment' && <RepaymentSheet trip={trip} onClose={() => setOpenSheet(null)} />}
    </Screen>
  )
}

export function TripScreen({ route }: ScreenProps<'Trip'>) {
  const { t } = useTranslation()
  const query = useTripQuery(route.params.tripId)
  return <QueryScreen title={t('areas.trips')} query={query}>{trip => <TripContent trip={trip} />}</QueryScreen>
}
