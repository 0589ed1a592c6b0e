import type { TimetableSlot } from '@/domain/school/timetable'
import { zodResolver } from '@hookform/resolvers/zod'
import { minutesInDay } from 'date-fns/constants'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SelectField } from '@/components/form/choice-fields'
import { TimeField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { TextField } from '@/components/form/text-field'
import { MAX_NAME_LENGTH } from '@/config/limits'
import { listWeekdays } from '@/domain/date'
import { createSubjectIdSchema } from '@/domain/school/school'
import { areSlotsOverlapping, sortSlots } from '@/domain/school/timetable'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useFormatters } from '@/hooks/use-formatters'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { i18n } from '@/lib/i18n'
import { SubjectField } from './subject-field'

interface SlotSheetProps {
  /** null adds a class. */
  slot: TimetableSlot | null
  slots: readonly TimetableSlot[]
  onChangeSlots: (slots: TimetableSlot[]) => void
  onClose: () => void
}

const NEW_SLOT_VALUES = { subjectId: null, weekday: 1, startMinute: 9 * 60, endMinute: 10 * 60, room: '' } as const

export function SlotSheet({ slot, slots, onChangeSlots, onClose }: SlotSheetProps) {
  const { t } = useTranslation('school')
  const { formatWeekday } = useFormatters()
  const { optionalText } = useFieldSchemas()
  const weekdays = listWeekdays(useWeekStartsOn())
  const otherSlots = slots.filter(otherSlot => otherSlot !== slot)
  const schema = z
    .object({
      subjectId: createSubjectIdSchema(i18n.t),
      weekday: z.literal(weekdays),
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
    defaultValues: slot ?? NEW_SLOT_VALUES,
  })

  function removeSlot() {
    onChangeSlots(otherSlots)
    onClose()
  }

  return (
    <FormSheet
      title={t(slot ? 'timetable.editClass' : 'timetable.newClass')}
      form={form}
      onSubmit={values => onChangeSlots(sortSlots([...otherSlots, values]))}
      onDelete={slot ? removeSlot : undefined}
      onClose={onClose}
    >
      <SubjectField control={form.control} name="subjectId" />
      <SelectField
        control={form.control}
        name="weekday"
        label={t('timetable.weekday')}
        options={weekdays.map(value => ({ value, label: formatWeekday(value) }))}
      />
      <TimeField control={form.control} name="startMinute" label={t('timetable.start')} />
      <TimeField control={form.control} name="endMinute" label={t('timetable.end')} />
      <TextField control={form.control} name="room" label={t('timetable.room')} />
    </FormSheet>
  )
}
