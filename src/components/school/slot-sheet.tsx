import type { RotationWeek, TimetableSlot } from '@/domain/school/timetable'
import { zodResolver } from '@hookform/resolvers/zod'
import { minutesInDay } from 'date-fns/constants'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SegmentedField, SelectField } from '@/components/form/choice-fields'
import { TimeField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { TextField } from '@/components/form/text-field'
import { MAX_NAME_LENGTH } from '@/config/limits'
import { listWeekdays } from '@/domain/date'
import { createSubjectIdSchema } from '@/domain/school/school'
import { areSlotsOverlapping, ROTATION_WEEKS, sortSlots } from '@/domain/school/timetable'
import { useWeekOptions } from '@/hooks/school/use-week-options'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useFormatters } from '@/hooks/use-formatters'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { i18n } from '@/lib/i18n'
import { SubjectField } from './subject-field'

interface SlotSheetProps {
  termId: string
  /** null adds a class. */
  slot: TimetableSlot | null
  /** The initial subject of a new class. */
  defaultSubjectId: string | null
  slots: readonly TimetableSlot[]
  onChangeSlots: (slots: TimetableSlot[]) => void
  /** Receives the week of the saved class. */
  onSaved: (week: RotationWeek | null) => void
  onClose: () => void
}

const NEW_SLOT_VALUES = { weekday: 1, week: null, startMinute: 9 * 60, endMinute: 10 * 60, room: '' } as const

export function SlotSheet({ termId, slot, defaultSubjectId, slots, onChangeSlots, onSaved, onClose }: SlotSheetProps) {
  const { t } = useTranslation('school')
  const { formatWeekday } = useFormatters()
  const { optionalText } = useFieldSchemas()
  const weekdays = listWeekdays(useWeekStartsOn())
  const weekOptions = useWeekOptions()
  const otherSlots = slots.filter(otherSlot => otherSlot !== slot)
  const schema = z
    .object({
      subjectId: createSubjectIdSchema(i18n.t),
      weekday: z.literal(weekdays),
      week: z.enum(ROTATION_WEEKS).nullable(),
      startMinute: z.number(),
      // The picker reports midnight as 0.
      endMinute: z.number().transform(minute => minute === 0 ? minutesInDay : minute),
      room: optionalText(MAX_NAME_LENGTH),
    })
    .refine(values => values.endMinute > values.startMinute, { path: ['endMinute'], message: t('timetable.endBeforeStart') })
    .refine(
      values => !otherSlots.some(otherSlot => areSlotsOverlapping(otherSlot, values)),
      { path: ['endMinute'], message: t('timetable.overlap') },
    )
  const form = useForm<z.input<typeof schema>, unknown, TimetableSlot>({
    resolver: zodResolver(schema),
    defaultValues: { ...NEW_SLOT_VALUES, subjectId: defaultSubjectId, ...slot },
  })

  function saveSlot(values: TimetableSlot) {
    onChangeSlots(sortSlots([...otherSlots, values]))
    onSaved(values.week)
  }

  function removeSlot() {
    onChangeSlots(otherSlots)
    onClose()
  }

  return (
    <FormSheet
      title={t(slot ? 'timetable.editClass' : 'timetable.newClass')}
      form={form}
      onSubmit={saveSlot}
      onDelete={slot ? removeSlot : undefined}
      onClose={onClose}
    >
      <SubjectField control={form.control} name="subjectId" termId={termId} />
      <SelectField
        control={form.control}
        name="weekday"
        label={t('timetable.weekday')}
        options={weekdays.map(value => ({ value, label: formatWeekday(value) }))}
      />
      <SegmentedField control={form.control} name="week" label={t('timetable.weeks')} options={weekOptions} />
      <TimeField control={form.control} name="startMinute" label={t('timetable.start')} />
      <TimeField control={form.control} name="endMinute" label={t('timetable.end')} />
      <TextField control={form.control} name="room" label={t('timetable.room')} />
    </FormSheet>
  )
}
