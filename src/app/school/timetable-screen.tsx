import type { Timetable } from '@/db/school/timetable'
import type { Brush, TimetableSlot } from '@/domain/school/timetable'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BrushPicker } from '@/components/school/brush-picker'
import { SlotSheet } from '@/components/school/slot-sheet'
import { TimetableGrid } from '@/components/school/timetable-grid'
import { TimetableSettingsSheet } from '@/components/school/timetable-settings-sheet'
import { IconButton } from '@/components/ui/button'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { computeTimetableLayout } from '@/domain/school/timetable'
import { useTimetableQuery } from '@/hooks/queries/school'
import { useTimetableHistory } from '@/hooks/school/use-timetable-history'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useWeekStartsOn } from '@/hooks/use-settings'

function TimetableEditor({ subjects, slots: storedSlots, settings }: Timetable) {
  const { t } = useTranslation('school')
  const navigation = useAppNavigation()
  const { slots, canUndo, changeSlots, undoChange } = useTimetableHistory(storedSlots)
  const layout = computeTimetableLayout(settings, slots, useWeekStartsOn())
  const [brush, setBrush] = useState<Brush | null>(null)
  const [slotSheet, setSlotSheet] = useState<{ slot: TimetableSlot | null } | null>(null)
  const [isEditingSettings, setIsEditingSettings] = useState(false)

  // iOS would read a stroke to the right as its swipe-back gesture.
  useEffect(() => navigation.setOptions({ gestureEnabled: brush === null }), [navigation, brush])

  return (
    <Screen
      title={t('timetable.title')}
      isScrollable={false}
      actions={(
        <>
          <IconButton
            icon="arrow-undo-outline"
            label={t('actions.undo')}
            isDisabled={!canUndo}
            isRepeatable
            onPress={undoChange}
          />
          <IconButton icon="options-outline" label={t('timetable.settings')} onPress={() => setIsEditingSettings(true)} />
          <IconButton icon="add" label={t('timetable.newClass')} isFilled onPress={() => setSlotSheet({ slot: null })} />
        </>
      )}
      footer={<BrushPicker subjects={subjects} brush={brush} onChange={setBrush} />}
    >
      <TimetableGrid
        layout={layout}
        slots={slots}
        subjects={subjects}
        brush={brush}
        onChangeSlots={changeSlots}
        onEditSlot={slot => setSlotSheet({ slot })}
      />
      {slotSheet && (
        <SlotSheet slot={slotSheet.slot} slots={slots} onChangeSlots={changeSlots} onClose={() => setSlotSheet(null)} />
      )}
      {isEditingSettings && <TimetableSettingsSheet settings={settings} onClose={() => setIsEditingSettings(false)} />}
    </Screen>
  )
}

export function TimetableScreen() {
  const { t } = useTranslation('school')
  const query = useTimetableQuery()
  return <QueryScreen title={t('timetable.title')} query={query}>{timetable => <TimetableEditor {...timetable} />}</QueryScreen>
}
