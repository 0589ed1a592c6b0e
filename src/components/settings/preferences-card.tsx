import type { Weekday } from '@/domain/date'
import { useTranslation } from 'react-i18next'
import { FieldLayout } from '@/components/form/field'
import { HideStudiesRow } from '@/components/school/hide-studies-row'
import { Card } from '@/components/ui/card'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { SelectRow } from '@/components/ui/select-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { listWeekdays } from '@/domain/date'
import { THEME_MODES } from '@/domain/settings/settings'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting, useUpdateSettings } from '@/hooks/use-settings'
import { UnitField } from './unit-field'

export function PreferencesCard() {
  const { t } = useTranslation('settings')
  const { formatWeekday } = useFormatters()
  const updateSettings = useUpdateSettings()
  const units = { weightUnit: useSetting('weightUnit'), distanceUnit: useSetting('distanceUnit') }
  return (
    <Card>
      <UnitField name="weightUnit" units={units} onChange={updateSettings} />
      <UnitField name="distanceUnit" units={units} onChange={updateSettings} />
      <FieldLayout label={t('theme')} isStacked>
        <SegmentedControl
          label={t('theme')}
          options={THEME_MODES.map(value => ({ value, label: t(`themeModes.${value}`) }))}
          value={useSetting('themeMode')}
          onChange={themeMode => updateSettings({ themeMode })}
        />
      </FieldLayout>
      <SelectRow<Weekday | null>
        label={t('weekStart')}
        options={[
          { value: null, label: t('weekStartAutomatic') },
          ...listWeekdays(1).map(value => ({ value, label: formatWeekday(value) })),
        ]}
        value={useSetting('weekStartsOn')}
        onChange={weekStartsOn => updateSettings({ weekStartsOn })}
      />
      <SwitchRow
        label={t('keepAwake')}
        value={useSetting('isScreenKeptAwake')}
        onChange={isScreenKeptAwake => updateSettings({ isScreenKeptAwake })}
      />
      <HideStudiesRow />
    </Card>
  )
}
