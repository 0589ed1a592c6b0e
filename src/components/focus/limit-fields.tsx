import type { Control } from 'react-hook-form'
import type { AppGroupFormOutput, AppGroupFormValues } from '@/domain/focus/app-group-form'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SegmentedField, WeekdaysField } from '@/components/form/choice-fields'
import { TimeField } from '@/components/form/date-fields'
import { NumberField } from '@/components/form/text-field'
import { Text } from '@/components/ui/text'
import { LIMIT_TYPES } from '@/domain/focus/app-group-form'

interface LimitFieldsProps {
  control: Control<AppGroupFormValues, unknown, AppGroupFormOutput>
  name: `limits.${number}`
  label: string
  /** Shows the weekdays of an open or minutes limit. A schedule always shows them. */
  hasWeekdays: boolean
}

export function LimitFields({ control, name, label, hasWeekdays }: LimitFieldsProps) {
  const { t } = useTranslation('focus')
  const { type, startMinute, endMinute } = useWatch({ control, name })
  return (
    <>
      <SegmentedField
        control={control}
        name={`${name}.type`}
        label={label}
        options={LIMIT_TYPES.map(value => ({ value, label: t(`limitTypes.${value}`) }))}
      />
      {type === 'schedule' && (
        <>
          <WeekdaysField control={control} name={`${name}.weekdays`} label={t('editor.weekdays')} />
          <TimeField control={control} name={`${name}.startMinute`} label={t('editor.startTime')} />
          <TimeField control={control} name={`${name}.endMinute`} label={t('editor.endTime')} />
          {endMinute <= startMinute && <Text variant="small" color="textSecondary">{t('editor.endsNextDay')}</Text>}
        </>
      )}
      {type !== 'schedule' && (
        <>
          <NumberField key={type} control={control} name={`${name}.${type}`} label={t(`editor.${type}`)} isInteger />
          {hasWeekdays && <WeekdaysField control={control} name={`${name}.weekdays`} label={t('editor.limitWeekdays')} />}
        </>
      )}
    </>
  )
}
