import type { User } from '@contracts/friends'
import { MAX_REPORT_LENGTH, REPORT_REASONS } from '@contracts/friends'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SelectField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { TextField } from '@/components/form/text-field'
import { Text } from '@/components/ui/text'
import { useReportUserMutation } from '@/hooks/queries/friends'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { showToast } from '@/lib/toast'

export function ReportSheet({ user, onClose }: { user: User, onClose: () => void }) {
  const { t } = useTranslation('friends')
  const reportUserMutation = useReportUserMutation()
  const schema = z.object({ reason: z.enum(REPORT_REASONS), details: useFieldSchemas().optionalText(MAX_REPORT_LENGTH) })
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: REPORT_REASONS[0], details: '' } })

  async function sendReport(values: z.output<typeof schema>) {
    await reportUserMutation.mutateAsync({ ...values, userId: user.userId })
    showToast(t('report.sent'))
  }

  return (
    <FormSheet title={t('report.action')} submitLabel={t('report.send')} form={form} onSubmit={sendReport} onClose={onClose}>
      <Text color="textSecondary">{t('report.message', { name: user.displayName })}</Text>
      <SelectField
        control={form.control}
        name="reason"
        label={t('report.reason')}
        options={REPORT_REASONS.map(value => ({ value, label: t(`report.reasons.${value}`) }))}
      />
      <TextField control={form.control} name="details" label={t('report.details')} multiline />
    </FormSheet>
  )
}
