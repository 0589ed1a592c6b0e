import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { JournalCalendar } from '@/components/journal/journal-calendar'
import { JournalEntryList } from '@/components/journal/journal-entry-list'
import { MoodTrends } from '@/components/journal/mood-trends'
import { IconButton } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Toolbar } from '@/components/ui/toolbar'
import { useAppNavigation } from '@/hooks/use-app-navigation'

const VIEW_NAMES = ['entries', 'calendar', 'trends'] as const

export function JournalScreen() {
  const { t } = useTranslation('journal')
  const navigation = useAppNavigation()
  const [viewName, setViewName] = useState<typeof VIEW_NAMES[number]>('entries')
  const createEntry = () => navigation.navigate('JournalEditor', { entryId: null })

  return (
    <Screen
      title={t('areas.journal')}
      isScrollable={false}
      actions={(
        <>
          <IconButton icon="options-outline" label={t('settings')} onPress={() => navigation.navigate('JournalSettings')} />
          <IconButton icon="add" label={t('new')} isFilled onPress={createEntry} />
        </>
      )}
    >
      <Toolbar>
        <SegmentedControl
          label={t('areas.journal')}
          options={VIEW_NAMES.map(value => ({ value, label: t(`views.${value}`) }))}
          value={viewName}
          onChange={setViewName}
        />
      </Toolbar>
      {viewName === 'entries' && <JournalEntryList />}
      {viewName === 'calendar' && <JournalCalendar />}
      {viewName === 'trends' && <MoodTrends />}
    </Screen>
  )
}
