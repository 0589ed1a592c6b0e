import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { findBackupSuggestion } from '@/domain/settings/backup-suggestion'
import { useAutomaticBackupState } from '@/hooks/settings/use-automatic-backup-state'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useClockValue } from '@/hooks/use-clock'
import { useServices } from '@/hooks/use-services'
import { useUpdateSettings } from '@/hooks/use-settings'

/** Reports a failed automatic backup. While those are off, it offers them or reminds of an export. */
export function ExportSuggestion() {
  const { t } = useTranslation('settings')
  const navigation = useAppNavigation()
  const { clock, settingsStore } = useServices()
  const updateSettings = useUpdateSettings()
  const settings = useStore(settingsStore)
  const { directory, failure } = useAutomaticBackupState()
  const suggestion = useClockValue(now => findBackupSuggestion(settings, now))
  const openBackups = () => navigation.navigate('Export')

  if (directory) {
    return failure && (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={t(`automatic.failures.${failure}`, { name: directory.name })}
        action={{ label: t('automatic.review'), onPress: openBackups }}
      />
    )
  }
  return suggestion && (
    <Card>
      <ListRow
        icon="shield-outline"
        title={t(`suggestions.${suggestion}.title`)}
        subtitle={t(`suggestions.${suggestion}.message`)}
      />
      <Row isWrapping>
        <Button
          label={t('suggestions.dismiss')}
          variant="secondary"
          isCompact
          onPress={() => updateSettings({ exportSuggestionResetAt: clock.getNow(), isAutomaticBackupOfferDismissed: true })}
        />
        <Button label={t(`suggestions.${suggestion}.action`)} isCompact isFlexible onPress={openBackups} />
      </Row>
    </Card>
  )
}
