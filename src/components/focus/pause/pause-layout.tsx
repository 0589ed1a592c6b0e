import type { PropsWithChildren, ReactNode } from 'react'
import type { PauseRequest } from '@/domain/focus/pause'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'
import { Button } from '@/components/ui/button'
import { PromptLayout } from '@/components/ui/prompt-layout'
import { useResolvePauseMutation } from '@/hooks/queries/focus'
import { useBackHandler } from '@/hooks/use-back-handler'

interface PauseLayoutProps extends PropsWithChildren {
  request: PauseRequest
  illustration: ReactNode
  title: string
  message: string
  /** Shown beneath Close. */
  buttons?: ReactNode
  /** A button that dismisses the request and opens another screen. */
  link?: { label: string, onPress: () => void }
}

/** A full screen with Close as its main action. Android Back closes too, and leaving the app dismisses the request. */
export function PauseLayout({ request, buttons, link, ...layoutProps }: PauseLayoutProps) {
  const { t } = useTranslation()
  const { mutate: resolvePause } = useResolvePauseMutation(request)

  useBackHandler(() => resolvePause('close'))
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background')
        resolvePause('dismiss')
    })
    return () => subscription.remove()
  }, [resolvePause])

  function followLink() {
    link?.onPress()
    resolvePause('dismiss')
  }

  return (
    <PromptLayout
      {...layoutProps}
      hasPinnedButtons
      buttons={(
        <>
          <Button label={t('actions.close')} onPress={() => resolvePause('close')} />
          {link && <Button label={link.label} variant="secondary" onPress={followLink} />}
          {buttons}
        </>
      )}
    />
  )
}
