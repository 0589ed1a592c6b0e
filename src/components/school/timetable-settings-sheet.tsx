import type { TimetableSettings } from '@/domain/school/timetable'
import { zodResolver } from '@hookform/resolvers/zod'
import { range } from 'es-toolkit/math/range'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SelectField, SwitchField } from '@/components/form/choice-fields'
import { DateField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { Divider } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { addDaysToDate } from '@/domain/date'
import { isDateInTerm } from '@/domain/school/timetable'
import { useSaveTimetableSettingsMutation } from '@/hooks/queries/school'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'

export function TimetableSettingsSheet({ settings, onClose }: { settings: TimetableSettings, onClose: () => void }) {
  const { t } = useTranslation('school')
  const { formatMinuteOfDay } = useFormatters()
  const todayDate = useTodayDate()
  const saveTimetableSettingsMutation = useSaveTimetableSettingsMutation()
  const schema = z
    .object({
      hasWeekend: z.boolean(),
      startHour: z.number(),
      endHour: z.number(),
      termStartDate: z.string().nullable(),
      termEndDate: z.string().nullable(),
    })
    .refine(
      values => values.termEndDate === null || isDateInTerm(values.termEndDate, values),
      { path: ['termEndDate'], message: t('timetable.endBeforeStart') },
    )
    .refine(({ startHour, endHour }) => endHour > startHour, { path: ['endHour'], message: t('timetable.endBeforeStart') })
  const form = useForm({ resolver: zodResolver(schema), defaultValues: settings })
  const createHourOption = (hour: number) => ({ value: hour, label: formatMinuteOfDay(hour * 60) })

  return (
    <FormSheet
      title={t('timetable.settings')}
      form={form}
      onSubmit={values => saveTimetableSettingsMutation.mutateAsync(values)}
      onClose={onClose}
    >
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
      <Divider />
      <DateField control={form.control} name="termStartDate" label={t('timetable.termStart')} initialValue={todayDate} />
      <DateField
        control={form.control}
        name="termEndDate"
        label={t('timetable.termEnd')}
        initialValue={addDaysToDate(todayDate, 90)}
      />
      <Text variant="small" color="textSecondary">{t('timetable.termHint')}</Text>
    </FormSheet>
  )
}
