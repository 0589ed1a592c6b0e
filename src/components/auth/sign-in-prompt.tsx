import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { useFontScale } from '@/hooks/use-font-scale'
import { SignInButtons } from './sign-in-buttons'

export function SignInPrompt() {
  const { t } = useTranslation('auth')
  // With large text, pinned buttons would cover the screen.
  const { isLargeText } = useFontScale()
  return (
    <Screen title={t('signIn.title')} footer={!isLargeText && <SignInButtons />}>
      <EmptyState icon="people-outline" title={t('signIn.heading')} message={t('signIn.message')} />
      {isLargeText && <SignInButtons />}
      <Card isList>
        <ListRow icon="lock-closed-outline" title={t('signIn.privateTitle')} subtitle={t('signIn.privateMessage')} />
      </Card>
    </Screen>
  )
}
