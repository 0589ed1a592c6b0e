import type { PauseRequest } from '@/domain/focus/pause'
import { useTranslation } from 'react-i18next'
import { IconBadge } from '@/components/ui/icon'
import { PauseLayout } from './pause-layout'

/** iOS can change an app's token, after which the shielded app matches no group. */
export function UnknownAppPause({ request, onOpenFocus }: { request: PauseRequest, onOpenFocus: () => void }) {
  const { t } = useTranslation('focus')
  return (
    <PauseLayout
      request={request}
      illustration={<IconBadge name="apps-outline" tone="accent" size={96} />}
      title={t('status.needsApps')}
      message={t('pause.unknownAppMessage')}
      link={{ label: t('pause.openFocus'), onPress: onOpenFocus }}
    />
  )
}
