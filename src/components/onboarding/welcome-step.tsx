import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SignInButtons } from '@/components/auth/sign-in-buttons'
import { AppLogo } from '@/components/ui/app-logo'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { PromptLayout } from '@/components/ui/prompt-layout'
import { useProfile } from '@/hooks/auth/use-profile'

export function WelcomeStep({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation(['onboarding', 'auth'])
  const profile = useProfile()
  const continueLabel = profile ? t('welcome.continueAs', { name: profile.displayName }) : t('welcome.continueSolo')
  // Signing in must not unmount the buttons, whose mutation calls `onContinue`.
  const [canSignIn] = useState(profile === null)
  return (
    <PromptLayout
      illustration={<AppLogo size={80} />}
      title={t('appName')}
      message={t('welcome.message')}
      buttons={(
        <>
          <Button label={continueLabel} onPress={onContinue} />
          {canSignIn && <SignInButtons caption={t('auth:signIn.optional')} onSignedIn={onContinue} />}
        </>
      )}
    >
      <Card isList>
        <ListRow icon="heart-outline" title={t('welcome.freeTitle')} subtitle={t('welcome.freeMessage')} />
        <ListRow icon="lock-closed-outline" title={t('welcome.privateTitle')} subtitle={t('welcome.privateMessage')} />
      </Card>
    </PromptLayout>
  )
}
