import type { ScreenProps } from '@/config/routes'
import type { Timetable } from '@/db/school/timetable'
import type { LocalDate } from '@/domain/date'
import type { Brush, RotationWeek, TimetableSlot } from '@/domain/school/timetable'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BrushPicker } from '@/components/school/brush-picker'
import { SlotSheet } from '@/components/school/slot-sheet'
import { TimetableGrid } from '@/components/school/timetable-grid'
import { TimetableSettingsSheet } from '@/components/school/timetable-settings-sheet'
import { IconButton } from '@/components/ui/button'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Toolbar } from '@/components/ui/toolbar'
import { getWeekday } from '@/domain/date'
import { getRotationWeek } from '@/domain/school/class-schedule'
import { isDateInTerm } from '@/domain/school/term'
import { computeTimetableLayout, hasCommonWeek } from '@/domain/school/timetable'
import { useTimetableQuery } from '@/hooks/queries/terms'
import { useTimetableHistory } from '@/hooks/school/use-timetable-history'
import { useWeekOptions } from '@/hooks/school/use-week-options'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useWeekStartsOn } from '@/hooks/use-settings'

/** With alternating classes, it opens on the week of `date`, which is today by default. */
function TimetableEditor({ term, slots: storedSlots, settings, date }: Timetable & { date?: LocalDate }) {
  const { t } = useTranslation('school')
  const navigation = useAppNavigation()
  const { slots, canUndo, changeSlots, undoChange } = useTimetableHistory(term.id, storedSlots)
  const todayDate = useTodayDate()
  const weekOptions = useWeekOptions()
  const hasRotation = slots.some(slot => slot.week !== null)
  const initialWeek = hasRotation ? getRotationWeek(date ?? todayDate, term.rotationStartDate) : null
  const [week, setWeek] = useState<RotationWeek | null>(initialWeek)
  const layout = computeTimetableLayout(settings, slots, useWeekStartsOn(), week)
  const isCurrentWeek = hasCommonWeek(layout, { week: getRotationWeek(todayDate, term.rotationStartDate) })
  const [brush, setBrush] = useState<Brush | null>(null)
  const [slotSheet, setSlotSheet] = useState<{ slot: TimetableSlot | null } | null>(null)
  const [isEditingSettings, setIsEditingSettings] = useState(false)

  // iOS would read a stroke to the right as its swipe-back gesture.
  useEffect(() => navigation.setOptions({ gestureEnabled: brush === null }), [navigation, brush])

  return (
    <Screen
      title={t('timetable.title')}
      subtitle={term.name || undefined}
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
      footer={<BrushPicker term={term} week={week} brush={brush} onChange={setBrush} />}
    >
      {(hasRotation || week !== null) && (
        <Toolbar><SegmentedControl label={t('timetable.weeks')} options={weekOptions} value={week} onChange={setWeek} /></Toolbar>
      )}
      <TimetableGrid
        layout={layout}
        slots={slots}
        subjects={term.subjects}
        todayWeekday={isCurrentWeek && isDateInTerm(todayDate, term) ? getWeekday(todayDate) : null}
        brush={brush}
        onChangeSlots={changeSlots}
        onEditSlot={slot => setSlotSheet({ slot })}
      />
      {slotSheet && (
        <SlotSheet
          termId={term.id}
          slot={slotSheet.slot}
          defaultSubjectId={brush?.subjectId ?? null}
          slots={slots}
          onChangeSlots={changeSlots}
          onSaved={slotWeek => setWeek(week && (slotWeek ?? week))}
          onClose={() => setSlotSheet(null)}
        />
      )}
      {isEditingSettings && (
        <TimetableSettingsSheet term={term} settings={settings} onClose={() => setIsEditingSettings(false)} />
      )}
    </Screen>
  )
}

export function TimetableScreen({ route: { params } }: ScreenProps<'Timetable'>) {
  const { t } = useTranslation('school')
  const query = useTimetableQuery(params?.termId)
  return (
    <QueryScreen title={t('timetable.title')} query={query}>
      {timetable => <TimetableEditor key={`${timetable.term.id}:${params?.date}`} {...timetable} date={params?.date} />}
    </QueryScreen>
  )
}
