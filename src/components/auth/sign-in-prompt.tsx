import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { SignInButtons } from './sign-in-buttons'

export function SignInPrompt() {
  const { t } = useTranslation('auth')
  return (
    <Screen title={t('signIn.title')} footer={<SignInButtons />}>
      <EmptyState icon="people-outline" title={t('signIn.heading')} message={t('signIn.message')} />
      <Card isList>
        <ListRow icon="lock-closed-outline" title={t('signIn.privateTitle')} subtitle={t('signIn.privateMessage')} />
      </Card>
    </Screen>
  )
}
