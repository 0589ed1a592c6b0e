import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from '@/components/form/field'
import type { StudyPlan } from '@/domain/study/study-session'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ScreenTimeGate } from '@/components/focus/screen-time-gate'
import { MultiSelectField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField } from '@/components/form/text-field'
import { NotificationNotice } from '@/components/permissions/notification-notice'
import { SubjectField } from '@/components/school/subject-field'
import { Text } from '@/components/ui/text'
import { createStudyPlanSchema } from '@/domain/study/study-session'
import { useBlockableGroupsQuery, useStartStudyMutation } from '@/hooks/queries/study'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useFieldSchemas } from '@/hooks/use-field-schemas'

function BlockGroupsField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation('study')
  const { data: groups = [] } = useBlockableGroupsQuery()

  if (groups.length === 0)
    return <Text variant="small" color="textSecondary">{t('plan.noGroups')}</Text>
  return (
    <ScreenTimeGate>
      <MultiSelectField {...props} options={groups.map(group => ({ value: group.id, label: group.name }))} />
    </ScreenTimeGate>
  )
}

export function StudyPlanSheet({ defaultPlan, onClose }: { defaultPlan: StudyPlan, onClose: () => void }) {
  const { t } = useTranslation('study')
  const navigation = useAppNavigation()
  const startStudyMutation = useStartStudyMutation()
  const form = useForm({
    resolver: zodResolver(createStudyPlanSchema(useFieldSchemas())),
    defaultValues: {
      subjectId: defaultPlan.subjectId,
      focusMin: String(defaultPlan.focusMin),
      breakMin: String(defaultPlan.breakMin),
      roundCount: String(defaultPlan.roundCount),
      blockGroupIds: defaultPlan.blockGroupIds,
    },
  })

  async function startSession(plan: StudyPlan) {
    await startStudyMutation.mutateAsync(plan)
    navigation.navigate('StudyTimer')
  }

  return (
    <FormSheet title={t('plan.title')} form={form} submitLabel={t('plan.start')} onSubmit={startSession} onClose={onClose}>
      <SubjectField control={form.control} name="subjectId" isOptional />
      <NumberField control={form.control} name="focusMin" label={t('plan.focusMin')} isInteger />
      <NumberField control={form.control} name="breakMin" label={t('plan.breakMin')} isInteger />
      <NumberField control={form.control} name="roundCount" label={t('plan.roundCount')} isInteger />
      <BlockGroupsField control={form.control} name="blockGroupIds" label={t('plan.blockGroups')} />
      <NotificationNotice />
    </FormSheet>
  )
}
