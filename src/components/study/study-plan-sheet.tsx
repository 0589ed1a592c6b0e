import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from '@/components/form/field'
import type { StudyPlan } from '@/domain/study/study-session'
import { zodResolver } from '@hookform/resolvers/zod'
import { useController, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ScreenTimeGate } from '@/components/focus/screen-time-gate'
import { MultiSelectField, SelectField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField } from '@/components/form/text-field'
import { NotificationNotice } from '@/components/permissions/notification-notice'
import { SubjectField } from '@/components/school/subject-field'
import { Column } from '@/components/ui/layout'
import { QueryFallback } from '@/components/ui/query-state'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { createStudyPlanSchema, LONG_BREAK_INTERVALS, LONG_BREAK_MINUTES, TIMER_MODES } from '@/domain/study/study-session'
import { useBlockableGroupsQuery, useStartStudyMutation } from '@/hooks/queries/study'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useFormatters } from '@/hooks/use-formatters'

function BlockGroupsField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation('study')
  const query = useBlockableGroupsQuery()
  const groups = query.data

  if (!groups)
    return <QueryFallback query={query} />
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
  const { formatDuration } = useFormatters()
  const startStudyMutation = useStartStudyMutation()
  const form = useForm({
    resolver: zodResolver(createStudyPlanSchema(useFieldSchemas())),
    defaultValues: {
      mode: TIMER_MODES.find(timerMode => timerMode === defaultPlan.mode) ?? 'rounds',
      subjectId: defaultPlan.subjectId,
      focusMin: String(defaultPlan.focusMin),
      breakMin: String(defaultPlan.breakMin),
      roundCount: String(defaultPlan.roundCount),
      longBreakInterval: defaultPlan.longBreakInterval,
      longBreakMin: defaultPlan.longBreakMin,
      blockGroupIds: defaultPlan.blockGroupIds,
    },
  })
  const { control } = form
  const { field: { value: mode, onChange: changeMode } } = useController({ control, name: 'mode' })
  const longBreakInterval = useWatch({ control, name: 'longBreakInterval' })
  const modeOptions = TIMER_MODES.map(value => ({ value, label: t(`modes.${value}`) }))
  const intervalOptions = [
    { value: null, label: t('plan.noLongBreak') },
    ...LONG_BREAK_INTERVALS.map(value => ({ value, label: t('plan.everyRounds', { roundCount: value }) })),
  ]
  const lengthOptions = LONG_BREAK_MINUTES.map(value => ({ value, label: formatDuration(value * 60) }))

  async function startSession(plan: StudyPlan) {
    await startStudyMutation.mutateAsync(plan)
    navigation.navigate('StudyTimer')
  }

  return (
    <FormSheet title={t('plan.title')} form={form} submitLabel={t('plan.start')} onSubmit={startSession} onClose={onClose}>
      <SegmentedControl label={t('plan.mode')} options={modeOptions} value={mode} onChange={changeMode} />
      <SubjectField control={control} name="subjectId" isOptional />
      {mode === 'rounds' && (
        <Column gap="xs">
          <NumberField control={control} name="focusMin" label={t('plan.focusMin')} isInteger />
          <NumberField control={control} name="breakMin" label={t('plan.breakMin')} isInteger />
          <NumberField control={control} name="roundCount" label={t('plan.roundCount')} isInteger />
          <SelectField control={control} name="longBreakInterval" label={t('phases.longBreak')} options={intervalOptions} />
          {longBreakInterval !== null && (
            <SelectField control={control} name="longBreakMin" label={t('plan.longBreakMin')} options={lengthOptions} />
          )}
        </Column>
      )}
      <BlockGroupsField control={control} name="blockGroupIds" label={t('plan.blockGroups')} />
      <NotificationNotice />
    </FormSheet>
  )
}
