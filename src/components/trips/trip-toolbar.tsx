import type { Trip } from '@/domain/trips/trip'
import { useTranslation } from 'react-i18next'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { Toolbar } from '@/components/ui/toolbar'
import { useTripFormatters } from '@/hooks/trips/use-trip-formatters'
import { useFontScale } from '@/hooks/use-font-scale'
import { AttachmentChips } from './attachment-chips'
import { TripSyncStatus } from './trip-sync-status'

const TRIP_SECTIONS = ['expenses', 'balances', 'totals', 'members'] as const

export type TripSection = typeof TRIP_SECTIONS[number]

interface TripToolbarProps {
  trip: Trip
  section: TripSection
  onSectionChange: (section: TripSection) => void
}

/** With large text, these parts of the screen's header and toolbar scroll with the list. */
export function TripListHeader({ trip }: { trip: Trip }) {
  const datesText = useTripFormatters().formatTripDates(trip)
  return (
    <>
      {datesText !== undefined && <Text variant="small" color="textSecondary">{datesText}</Text>}
      <AttachmentChips trip={trip} />
      <TripSyncStatus trip={trip} />
    </>
  )
}

/** With large text it is one scrollable line of sections, and `TripListHeader` has the rest. */
export function TripToolbar({ trip, section, onSectionChange }: TripToolbarProps) {
  const { t } = useTranslation('trips')
  const { isLargeText } = useFontScale()
  const options = TRIP_SECTIONS.map(value => ({ value, label: t(`sections.${value}`) }))
  if (isLargeText) {
    return (
      <Toolbar>
        <ChipGroup isScrollable>
          {options.map(({ value, label }) => (
            <Chip key={value} role="radio" label={label} isSelected={value === section} onPress={() => onSectionChange(value)} />
          ))}
        </ChipGroup>
      </Toolbar>
    )
  }
  return (
    <Toolbar>
      <AttachmentChips trip={trip} />
      <SegmentedControl label={t('trip.section')} options={options} value={section} onChange={onSectionChange} />
      <TripSyncStatus trip={trip} />
    </Toolbar>
  )
}
