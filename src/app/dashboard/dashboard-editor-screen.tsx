import type { ScreenProps } from '@/config/routes'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { DashboardListEditor } from '@/components/dashboard/dashboard-list-editor'
import { TabEditor } from '@/components/dashboard/tab-editor'
import { FieldLayout } from '@/components/form/field'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { TextInput } from '@/components/ui/text-input'
import { getDayPeriod } from '@/domain/dashboard/greeting'
import { CARD_TYPES, METRIC_TYPES, SHORTCUT_TYPES } from '@/domain/dashboard/layout'
import { MAX_GREETING_LENGTH } from '@/domain/settings/settings'
import { useClockValue } from '@/hooks/use-clock'
import { useSetting, useUpdateSettings } from '@/hooks/use-settings'

const LIST_NAMES = ['dashboardCards', 'dashboardShortcuts', 'dashboardMetrics', 'tabAreas'] as const

function GreetingField() {
  const { t } = useTranslation('dashboard')
  const updateSettings = useUpdateSettings()
  const dayPeriod = useClockValue(getDayPeriod)
  return (
    <FieldLayout label={t('editor.greeting')} isStacked>
      <TextInput
        label={t('editor.greeting')}
        placeholder={t(`greetings.${dayPeriod}`)}
        value={useSetting('greeting')}
        maxLength={MAX_GREETING_LENGTH}
        onChangeText={greeting => updateSettings({ greeting })}
      />
    </FieldLayout>
  )
}

/** Every change is saved at once. */
export function DashboardEditorScreen({ route, navigation }: ScreenProps<'DashboardEditor'>) {
  const { t } = useTranslation('dashboard')
  const updateSettings = useUpdateSettings()
  const [listName, setListName] = useState<typeof LIST_NAMES[number]>(route.params?.listName ?? 'dashboardCards')
  const cardTypes = useSetting('dashboardCards')
  const shortcutTypes = useSetting('dashboardShortcuts')
  const metricTypes = useSetting('dashboardMetrics')
  const header = (
    <>
      <GreetingField />
      <SegmentedControl
        label={t('editor.title')}
        options={LIST_NAMES.map(value => ({ value, label: t(`editor.${value}`) }))}
        value={listName}
        onChange={setListName}
      />
    </>
  )

  return (
    <Screen
      title={t('editor.title')}
      isScrollable={listName === 'tabAreas'}
      actions={<Button label={t('actions.done')} isCompact onPress={navigation.goBack} />}
    >
      {listName === 'dashboardCards' && (
        <DashboardListEditor
          allTypes={CARD_TYPES}
          chosenTypes={cardTypes}
          getLabel={type => t(`dashboardCards.${type}`)}
          header={header}
          onChange={dashboardCards => updateSettings({ dashboardCards })}
        />
      )}
      {listName === 'dashboardShortcuts' && (
        <DashboardListEditor
          allTypes={SHORTCUT_TYPES}
          chosenTypes={shortcutTypes}
          getLabel={type => t(type === 'workout' ? 'startWorkout' : `areas.${type}`)}
          header={header}
          onChange={dashboardShortcuts => updateSettings({ dashboardShortcuts })}
        />
      )}
      {listName === 'dashboardMetrics' && (
        <DashboardListEditor
          allTypes={METRIC_TYPES}
          chosenTypes={metricTypes}
          getLabel={type => t(`dashboardMetrics.${type}`)}
          header={header}
          onChange={dashboardMetrics => updateSettings({ dashboardMetrics })}
        />
      )}
      {listName === 'tabAreas' && (
        <>
          {header}
          <TabEditor />
        </>
      )}
    </Screen>
  )
}
