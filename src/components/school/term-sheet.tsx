import type { z } from 'zod'
import type { Term, TermOverview } from '@/domain/school/term'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SwitchField } from '@/components/form/choice-fields'
import { DateField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { TextField } from '@/components/form/text-field'
import { Text } from '@/components/ui/text'
import { addDaysToDate, getWeekRange } from '@/domain/date'
import { listOtherNames } from '@/domain/names'
import { createTermSchema, DEFAULT_TERM_ID, formatTermName } from '@/domain/school/term'
import { useCreateTermMutation, useDeleteTermMutation, useTermsQuery, useUpdateTermMutation } from '@/hooks/queries/terms'
import { useTodayDate } from '@/hooks/use-clock'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { i18n } from '@/lib/i18n'

interface TermSheetProps {
  term?: Term
  /** A new term takes its grade scale, and can copy its subjects. */
  selectedTerm: TermOverview
  onClose: () => void
}

export function TermSheet({ term, selectedTerm, onClose }: TermSheetProps) {
  const { t } = useTranslation('school')
  const { generateId } = useServices()
  const { confirmDelete } = useConfirmations()
  const todayDate = useTodayDate()
  const weekStartsOn = useWeekStartsOn()
  const { data: terms = [] } = useTermsQuery()
  const createTermMutation = useCreateTermMutation()
  const updateTermMutation = useUpdateTermMutation()
  const deleteTermMutation = useDeleteTermMutation()
  const name = term ? formatTermName(term, i18n.t) : ''
  const otherNames = listOtherNames(terms.map(storedTerm => ({ name: formatTermName(storedTerm, i18n.t) })), name)
  const { startDate, endDate } = term ?? { startDate: todayDate, endDate: null }
  const schema = createTermSchema(useFieldSchemas(), otherNames)
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name, startDate, endDate, shouldCopySubjects: false } })

  function saveTerm({ shouldCopySubjects, ...values }: z.output<typeof schema>) {
    if (term)
      return updateTermMutation.mutateAsync({ ...term, ...values, name: values.name === name ? term.name : values.name })
    const rotationStartDate = getWeekRange(values.startDate ?? todayDate, weekStartsOn).startDate
    return createTermMutation.mutateAsync({
      term: { ...values, id: generateId(), rotationStartDate, scale: selectedTerm.scale },
      subjects: shouldCopySubjects ? selectedTerm.subjects : [],
    })
  }

  async function requestDeletion(termId: string) {
    if (await confirmDelete(name, t('term.deleteMessage')))
      deleteTermMutation.mutate(termId, { onSuccess: onClose })
  }

  return (
    <FormSheet
      title={t(term ? 'term.edit' : 'term.new')}
      form={form}
      onSubmit={saveTerm}
      onDelete={term && terms.length > 1 ? () => requestDeletion(term.id) : undefined}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('subject.name')} placeholder={t('term.nameExample')} />
      <DateField
        control={form.control}
        name="startDate"
        label={t('term.start')}
        initialValue={term?.id === DEFAULT_TERM_ID ? todayDate : undefined}
      />
      <DateField control={form.control} name="endDate" label={t('term.end')} initialValue={addDaysToDate(todayDate, 90)} />
      <Text variant="small" color="textSecondary">{t('term.hint')}</Text>
      {!term && selectedTerm.subjects.length > 0 && (
        <SwitchField
          control={form.control}
          name="shouldCopySubjects"
          label={t('term.copySubjects', { name: formatTermName(selectedTerm, i18n.t) })}
        />
      )}
    </FormSheet>
  )
}
