import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { useIsPauseRefusedQuery } from '@/hooks/queries/focus'
import { useServices } from '@/hooks/use-services'

/** Names the setting that some Android phones need before they show the pause over another app. */
export function PauseRefusalNotice() {
  const { t } = useTranslation('focus')
  const { openSystemSettings } = useServices()
  const { data: isPauseRefused } = useIsPauseRefusedQuery()
  if (!isPauseRefused)
    return null
  return (
    <Notice
      tone="danger"
      icon="warning-outline"
      message={t('notices.pauseRefused')}
      action={{ label: t('actions.openSettings'), onPress: openSystemSettings }}
    />
  )
}
