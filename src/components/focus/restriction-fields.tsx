import type { UseFieldArrayAppend, UseFormReturn } from 'react-hook-form'
import type { AppGroupFormOutput, AppGroupFormValues } from '@/domain/focus/app-group-form'
import { difference } from 'es-toolkit/array/difference'
import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SelectField, SwitchField } from '@/components/form/choice-fields'
import { MoreOptions } from '@/components/form/more-options'
import { TextField } from '@/components/form/text-field'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { createAdditionalLimit, createWeekendLimit, MAX_LIMIT_COUNT, UNLOCK_MIN_OPTIONS } from '@/domain/focus/app-group-form'
import { ALL_WEEKDAYS } from '@/domain/focus/limit'
import { LimitFields } from './limit-fields'

interface RestrictionFieldsProps {
  form: UseFormReturn<AppGroupFormValues, unknown, AppGroupFormOutput>
}

interface AddLimitRowsProps extends RestrictionFieldsProps {
  onAdd: UseFieldArrayAppend<AppGroupFormValues, 'limits'>
}

function AddLimitRows({ form, onAdd }: AddLimitRowsProps) {
  const { t } = useTranslation('focus')

  function addWeekendLimit() {
    const firstLimit = form.getValues('limits.0')
    const weekendLimit = createWeekendLimit(firstLimit)
    // Schedules combine, so these weekdays are removed from the first one for the new hours to replace it.
    if (firstLimit.type === 'schedule')
      form.setValue('limits.0.weekdays', difference(firstLimit.weekdays, weekendLimit.weekdays))
    onAdd(weekendLimit, { shouldFocus: false })
  }

  return (
    <Card isList>
      <ListRow icon="calendar-outline" title={t('editor.addWeekdayLimit')} onPress={addWeekendLimit} />
      <ListRow
        icon="add-circle-outline"
        title={t('editor.addLimit')}
        onPress={() => onAdd(createAdditionalLimit(form.getValues('limits')), { shouldFocus: false })}
      />
    </Card>
  )
}

function UnlockTimeField({ form }: RestrictionFieldsProps) {
  const { t } = useTranslation('focus')
  return (
    <Column>
      <SelectField
        control={form.control}
        name="unlockMin"
        label={t('editor.unlockTime')}
        options={UNLOCK_MIN_OPTIONS.map(value => ({ value, label: t('units.minutes', { minutes: value }) }))}
      />
      <Text variant="small" color="textSecondary">{t('editor.unlockTimeHint')}</Text>
    </Column>
  )
}

/** One limit and the unlock time. Further limits, the workout block and the phrase are under More options. */
export function RestrictionFields({ form }: RestrictionFieldsProps) {
  const { t } = useTranslation('focus')
  const { control } = form
  const { fields: limits, append, remove } = useFieldArray({ control, name: 'limits' })
  const { phrase, isBlockedDuringWorkouts } = form.getValues()
  const hasSeveralLimits = limits.length > 1
  return (
    <>
      {limits.map((limit, limitIndex) => (
        <Card key={limit.id}>
          <LimitFields
            control={control}
            name={`limits.${limitIndex}`}
            label={hasSeveralLimits ? t('editor.numberedLimit', { limitNumber: limitIndex + 1 }) : t('editor.limitType')}
            hasWeekdays={hasSeveralLimits || limit.weekdays.length < ALL_WEEKDAYS.length}
          />
          {hasSeveralLimits && (
            <Button
              label={t('editor.removeLimit', { limitNumber: limitIndex + 1 })}
              variant="ghost"
              isCompact
              onPress={() => remove(limitIndex)}
            />
          )}
        </Card>
      ))}
      {hasSeveralLimits && <Text variant="small" color="textSecondary">{t('editor.overlapRule')}</Text>}
      <Card><UnlockTimeField form={form} /></Card>
      <MoreOptions isInitiallyOpen={hasSeveralLimits || isBlockedDuringWorkouts || phrase !== ''}>
        {limits.length < MAX_LIMIT_COUNT && <AddLimitRows form={form} onAdd={append} />}
        <Card isList>
          <SwitchField
            control={control}
            name="isBlockedDuringWorkouts"
            label={t('editor.workoutBlock')}
            description={t('editor.workoutBlockHint')}
          />
        </Card>
        <TextField
          control={control}
          name="phrase"
          label={t('editor.phrase')}
          placeholder={t('phrases.reason')}
          submitBehavior="blurAndSubmit"
          multiline
        />
      </MoreOptions>
    </>
  )
}
