import type { JournalTag } from '@/domain/journal/journal-tag'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TimeField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { JournalTagSheet } from '@/components/journal/journal-tag-sheet'
import { NotificationNotice } from '@/components/permissions/notification-notice'
import { Card } from '@/components/ui/card'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { ListRow } from '@/components/ui/list-row'
import { QueryState } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { SwitchRow } from '@/components/ui/switch-row'
import { useJournalTagsQuery, useSetJournalLockEnabledMutation } from '@/hooks/queries/journal'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting, useUpdateSettings } from '@/hooks/use-settings'

const INITIAL_REMINDER_MINUTE = 21 * 60

function ReminderTimeSheet({ journalReminderMinute, onClose }: { journalReminderMinute: number, onClose: () => void }) {
  const { t } = useTranslation('journal')
  const updateSettings = useUpdateSettings()
  const form = useForm({ defaultValues: { journalReminderMinute } })
  return (
    <FormSheet title={t('reminder.setting')} form={form} onSubmit={values => updateSettings(values)} onClose={onClose}>
      <TimeField control={form.control} name="journalReminderMinute" label={t('form.time')} />
    </FormSheet>
  )
}

function ReminderCard() {
  const { t } = useTranslation('journal')
  const { formatMinuteOfDay } = useFormatters()
  const minute = useSetting('journalReminderMinute')
  const updateSettings = useUpdateSettings()
  const [isEditing, setIsEditing] = useState(false)
  const isEnabled = minute !== null

  return (
    <>
      <Card isList>
        <SwitchRow
          label={t('reminder.setting')}
          description={t('reminder.description')}
          value={isEnabled}
          onChange={isOn => updateSettings({ journalReminderMinute: isOn ? INITIAL_REMINDER_MINUTE : null })}
        />
        {isEnabled && (
          <ListRow title={t('form.time')} value={formatMinuteOfDay(minute)} hasChevron onPress={() => setIsEditing(true)} />
        )}
      </Card>
      {isEnabled && <NotificationNotice />}
      {isEnabled && isEditing && <ReminderTimeSheet journalReminderMinute={minute} onClose={() => setIsEditing(false)} />}
    </>
  )
}

function TagsCard() {
  const { t } = useTranslation('journal')
  const query = useJournalTagsQuery()
  const [editor, setEditor] = useState<{ tag?: JournalTag } | null>(null)

  return (
    <Card>
      <QueryState query={query}>
        {tags => (
          <ChipGroup>
            {tags.map(tag => (
              <Chip key={tag.id} label={tag.name} trailingIcon="create-outline" onPress={() => setEditor({ tag })} />
            ))}
            <Chip icon="add" label={t('tags.new')} onPress={() => setEditor({})} />
          </ChipGroup>
        )}
      </QueryState>
      {editor && <JournalTagSheet tag={editor.tag} onClose={() => setEditor(null)} />}
    </Card>
  )
}

export function JournalSettingsScreen() {
  const { t } = useTranslation('journal')
  const isLockEnabled = useSetting('isJournalLockEnabled')
  const setJournalLockEnabledMutation = useSetJournalLockEnabledMutation()

  return (
    <Screen title={t('settings')}>
      <ReminderCard />
      <Card isList>
        <SwitchRow
          label={t('lock.setting')}
          description={t('lock.description')}
          value={isLockEnabled}
          onChange={isEnabled => setJournalLockEnabledMutation.mutate(isEnabled)}
        />
      </Card>
      <SectionHeader title={t('tags.title')} />
      <TagsCard />
    </Screen>
  )
}
