import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/ui/avatar'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon'
import { ListRow } from '@/components/ui/list-row'
import { useProfile } from '@/hooks/auth/use-profile'
import { useAppNavigation } from '@/hooks/use-app-navigation'

export function AccountCard() {
  const { t } = useTranslation('auth')
  const navigation = useAppNavigation()
  const profile = useProfile()
  return (
    <Card isList>
      <ListRow
        leading={profile ? <Avatar name={profile.displayName} /> : <IconBadge name="person-outline" tone="accent" />}
        title={profile?.displayName ?? t('signIn.title')}
        subtitle={t(profile ? 'account.title' : 'signIn.offer')}
        hasChevron
        onPress={() => navigation.navigate('Account')}
      />
    </Card>
  )
}
