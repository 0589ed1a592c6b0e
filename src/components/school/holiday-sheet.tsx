import type { z } from 'zod'
import type { Holiday } from '@/domain/school/term'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DateField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { TextField } from '@/components/form/text-field'
import { addDaysToDate } from '@/domain/date'
import { createHolidaySchema } from '@/domain/school/term'
import { useDeleteHolidayMutation, useSaveHolidaysMutation } from '@/hooks/queries/terms'
import { useTodayDate } from '@/hooks/use-clock'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'

export function HolidaySheet({ holiday, onClose }: { holiday?: Holiday, onClose: () => void }) {
  const { t } = useTranslation('school')
  const { generateId } = useServices()
  const { confirmDelete } = useConfirmations()
  const saveHolidaysMutation = useSaveHolidaysMutation()
  const deleteHolidayMutation = useDeleteHolidayMutation()
  const schema = createHolidaySchema(useFieldSchemas())
  const newValues: z.input<typeof schema> = { name: '', startDate: useTodayDate(), endDate: null }
  const form = useForm<z.input<typeof schema>, unknown, z.output<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: { ...newValues, ...holiday },
  })
  const startDate = useWatch({ control: form.control, name: 'startDate' })

  async function requestDeletion({ id, name }: Holiday) {
    if (await confirmDelete(name, t('holiday.deleteMessage')))
      deleteHolidayMutation.mutate(id, { onSuccess: onClose })
  }

  return (
    <FormSheet
      title={t(holiday ? 'holiday.edit' : 'holiday.new')}
      form={form}
      onSubmit={values => saveHolidaysMutation.mutateAsync([{ ...values, id: holiday?.id ?? generateId() }])}
      onDelete={holiday && (() => requestDeletion(holiday))}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('subject.name')} placeholder={t('holiday.nameExample')} />
      <DateField control={form.control} name="startDate" label={t('holiday.start')} />
      <DateField control={form.control} name="endDate" label={t('holiday.end')} initialValue={addDaysToDate(startDate, 6)} />
    </FormSheet>
  )
}
