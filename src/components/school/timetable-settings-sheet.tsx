import type { LocalDate } from '@/domain/date'
import type { Term } from '@/domain/school/term'
import type { TimetableSettings } from '@/domain/school/timetable'
import { zodResolver } from '@hookform/resolvers/zod'
import { range } from 'es-toolkit/math/range'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ReminderLeadField } from '@/components/agenda/reminder-lead-field'
import { SegmentedField, SelectField, SwitchField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { Divider } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { addDaysToDate } from '@/domain/date'
import { getRotationWeek } from '@/domain/school/class-schedule'
import { ROTATION_WEEKS } from '@/domain/school/timetable'
import { useSaveTimetableSettingsMutation } from '@/hooks/queries/terms'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'

interface TimetableSettingsSheetProps {
  term: Term
  settings: TimetableSettings
  onClose: () => void
}

export function TimetableSettingsSheet({ term, settings, onClose }: TimetableSettingsSheetProps) {
  const { t } = useTranslation('school')
  const { formatMinuteOfDay } = useFormatters()
  const todayDate = useTodayDate()
  const saveTimetableSettingsMutation = useSaveTimetableSettingsMutation()
  const referenceDate: LocalDate = term.startDate !== null && term.startDate > todayDate ? term.startDate : todayDate
  const referenceWeek = getRotationWeek(referenceDate, term.rotationStartDate)
  const schema = z
    .object({
      hasWeekend: z.boolean(),
      startHour: z.number(),
      endHour: z.number(),
      reminderLeadMin: z.number().nullable(),
      week: z.enum(ROTATION_WEEKS),
    })
    .refine(({ startHour, endHour }) => endHour > startHour, { path: ['endHour'], message: t('timetable.endBeforeStart') })
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { ...settings, week: referenceWeek } })
  const createHourOption = (hour: number) => ({ value: hour, label: formatMinuteOfDay(hour * 60) })

  function saveSettings({ week, ...nextSettings }: z.output<typeof schema>) {
    const rotationStartDate = addDaysToDate(term.rotationStartDate, week === referenceWeek ? 0 : 7)
    return saveTimetableSettingsMutation.mutateAsync({ term: { ...term, rotationStartDate }, settings: nextSettings })
  }

  return (
    <FormSheet title={t('timetable.settings')} form={form} onSubmit={saveSettings} onClose={onClose}>
      <ReminderLeadField control={form.control} name="reminderLeadMin" label={t('timetable.reminder')} />
      <SegmentedField
        control={form.control}
        name="week"
        label={t(referenceDate === todayDate ? 'timetable.currentWeek' : 'timetable.firstWeek')}
        options={ROTATION_WEEKS.map(week => ({ value: week, label: t('timetable.week', { week }) }))}
      />
      <Divider />
      <SwitchField control={form.control} name="hasWeekend" label={t('timetable.weekend')} />
      <SelectField
        control={form.control}
        name="startHour"
        label={t('timetable.startHour')}
        options={range(24).map(createHourOption)}
      />
      <SelectField
        control={form.control}
        name="endHour"
        label={t('timetable.endHour')}
        options={range(1, 25).map(createHourOption)}
      />
      <Text variant="small" color="textSecondary">{t('timetable.settingsHint')}</Text>
    </FormSheet>
  )
}
