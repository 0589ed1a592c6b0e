import type { ScreenProps } from '@/config/routes'
import type { Trip } from '@/domain/trips/trip'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AttachmentChips } from '@/components/trips/attachment-chips'
import { BalanceList } from '@/components/trips/balance-list'
import { ExpenseList } from '@/components/trips/expense-list'
import { MemberList } from '@/components/trips/member-list'
import { MemberSheet } from '@/components/trips/member-sheet'
import { RepaymentSheet } from '@/components/trips/repayment-sheet'
import { TotalsList } from '@/components/trips/totals-list'
import { TripMenuButton } from '@/components/trips/trip-menu-button'
import { TripSyncStatus } from '@/components/trips/trip-sync-status'
import { Button } from '@/components/ui/button'
import { Column } from '@/components/ui/layout'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { SPACING } from '@/config/tokens'
import { useTripQuery } from '@/hooks/queries/trips'
import { useTripFormatters } from '@/hooks/trips/use-trip-formatters'
import { useAppNavigation } from '@/hooks/use-app-navigation'

const SECTIONS = ['expenses', 'balances', 'totals', 'members'] as const
type Section = typeof SECTIONS[number]

function TripContent({ trip }: { trip: Trip }) {
  const { t } = useTranslation('trips')
  const navigation = useAppNavigation()
  const { formatTripDates } = useTripFormatters()
  const [section, setSection] = useState<Section>('expenses')
  const [openSheet, setOpenSheet] = useState<'member' | 'repayment' | null>(null)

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
      subtitle={formatTripDates(trip)}
      isScrollable={false}
      actions={<TripMenuButton trip={trip} />}
      footer={<Button icon="add" {...getMainAction()} />}
    >
      <Column gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs }}>
        <AttachmentChips trip={trip} />
        <SegmentedControl
          label={t('trip.section')}
          options={SECTIONS.map(value => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
        <TripSyncStatus trip={trip} />
      </Column>
      {section === 'expenses' && <ExpenseList trip={trip} />}
      {section === 'balances' && <BalanceList trip={trip} />}
      {section === 'totals' && <TotalsList trip={trip} />}
      {section === 'members' && <MemberList trip={trip} />}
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
