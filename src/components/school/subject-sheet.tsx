import type { Subject } from '@/domain/school/school'
import type { TermOverview } from '@/domain/school/term'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { FormSheet } from '@/components/form/form-sheet'
import { SwatchField } from '@/components/form/swatch-field'
import { NumberField, TextField } from '@/components/form/text-field'
import { SWATCH_NAMES } from '@/config/tokens'
import { listOtherNames } from '@/domain/names'
import { WEIGHT_RULE } from '@/domain/school/grades'
import { useDeleteSubjectMutation, useSaveSubjectsMutation, useSubjectItemCountsQuery } from '@/hooks/queries/school'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useGeneratedId } from '@/hooks/use-generated-id'
import { resolveQueryData } from '@/lib/query-client'
import { GradeValueField } from './grade-value-field'

interface SubjectSheetProps {
  term: TermOverview
  subject?: Subject
  onSaved?: (subjectId: string) => void
  onClose: () => void
}

const ITEM_COUNT_NAMES = ['slotCount', 'examCount', 'assignmentCount', 'gradeCount'] as const

export function SubjectSheet({ term: { id: termId, subjects, scale }, subject, onSaved, onClose }: SubjectSheetProps) {
  const { t } = useTranslation('school')
  const { confirmDelete } = useConfirmations()
  const { uniqueName, requiredNumber, optionalNumber, formatNumberInput } = useFieldSchemas()
  const unusedColor = SWATCH_NAMES.find(swatchName => subjects.every(({ color }) => color !== swatchName)) ?? 'blue'
  const newSubject: Subject = { id: useGeneratedId(), termId, name: '', color: unusedColor, creditWeight: 1, targetValue: null }
  const { id, name, color, creditWeight, targetValue } = subject ?? newSubject
  const itemCountsQuery = useSubjectItemCountsQuery(id)
  const saveSubjectsMutation = useSaveSubjectsMutation()
  const deleteSubjectMutation = useDeleteSubjectMutation()
  const schema = z.object({
    name: uniqueName(listOtherNames(subjects, name)),
    color: z.enum(SWATCH_NAMES),
    creditWeight: requiredNumber(WEIGHT_RULE),
    targetValue: optionalNumber(scale),
  })
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name, color, creditWeight: formatNumberInput(creditWeight), targetValue: formatNumberInput(targetValue) },
  })

  async function saveSubject(values: z.output<typeof schema>) {
    await saveSubjectsMutation.mutateAsync([{ ...values, id, termId }])
    onSaved?.(id)
  }

  async function requestDeletion() {
    const itemCounts = await resolveQueryData(itemCountsQuery)
    if (!itemCounts)
      return
    const items = ITEM_COUNT_NAMES.flatMap((countName) => {
      const count = itemCounts[countName]
      return count ? [t(`subject.${countName}`, { count })] : []
    }).join(', ')
    if (await confirmDelete(name, items === '' ? t('subject.deleteEmptyMessage') : t('subject.deleteMessage', { items })))
      deleteSubjectMutation.mutate(id, { onSuccess: onClose })
  }

  return (
    <FormSheet
      title={t(subject ? 'subject.edit' : 'subject.new')}
      form={form}
      onSubmit={saveSubject}
      onDelete={subject && requestDeletion}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('subject.name')} autoFocus={!subject} />
      <SwatchField control={form.control} name="color" label={t('subject.color')} />
      <NumberField control={form.control} name="creditWeight" label={t('subject.credits')} />
      <GradeValueField
        control={form.control}
        name="targetValue"
        label={t('target.label')}
        scale={scale}
        storedValue={targetValue}
      />
    </FormSheet>
  )
}
