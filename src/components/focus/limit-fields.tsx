import type { Control } from 'react-hook-form'
import type { AppGroupFormOutput, AppGroupFormValues } from '@/domain/focus/app-group-form'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SegmentedField, SelectField, WeekdaysField } from '@/components/form/choice-fields'
import { TimeField } from '@/components/form/date-fields'
import { NumberField } from '@/components/form/text-field'
import { Divider } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { USAGE_METRICS } from '@/domain/focus/app-group'
import { UNLOCK_MIN_OPTIONS } from '@/domain/focus/app-group-form'

interface LimitFieldsProps {
  control: Control<AppGroupFormValues, unknown, AppGroupFormOutput>
}

const LIMIT_TYPES = [...USAGE_METRICS, 'schedule'] as const

function ScheduleFields({ control }: LimitFieldsProps) {
  const { t } = useTranslation('focus')
  const { startMinute, endMinute } = useWatch({ control, name: 'schedule' })
  return (
    <>
      <WeekdaysField control={control} name="schedule.weekdays" label={t('editor.weekdays')} />
      <TimeField control={control} name="schedule.startMinute" label={t('editor.startTime')} />
      <TimeField control={control} name="schedule.endMinute" label={t('editor.endTime')} />
      {endMinute <= startMinute && <Text variant="small" color="textSecondary">{t('editor.endsNextDay')}</Text>}
    </>
  )
}

export function LimitFields({ control }: LimitFieldsProps) {
  const { t } = useTranslation('focus')
  const limitType = useWatch({ control, name: 'limitType' })
  return (
    <>
      <SegmentedField
        control={control}
        name="limitType"
        label={t('editor.limitType')}
        options={LIMIT_TYPES.map(value => ({ value, label: t(`limitTypes.${value}`) }))}
      />
      {limitType === 'schedule'
        ? <ScheduleFields control={control} />
        : <NumberField key={limitType} control={control} name={limitType} label={t(`editor.${limitType}`)} isInteger />}
      <Divider />
      <Column>
        <SelectField
          control={control}
          name="unlockMin"
          label={t('editor.unlockTime')}
          options={UNLOCK_MIN_OPTIONS.map(value => ({ value, label: t('units.minutes', { minutes: value }) }))}
        />
        <Text variant="small" color="textSecondary">{t('editor.unlockTimeHint')}</Text>
      </Column>
    </>
  )
}
