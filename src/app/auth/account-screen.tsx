import type { ScreenProps } from '@/config/routes'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NameSheet } from '@/components/form/name-sheet'
import { Avatar } from '@/components/ui/avatar'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { formatFriendCode } from '@/domain/friends/friend-code'
import { useProfile } from '@/hooks/auth/use-profile'
import { useChangeDisplayNameMutation, useSignOutMutation } from '@/hooks/queries/account'
import { useDialogs } from '@/hooks/use-dialogs'

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation('auth')
  const { requestConfirmation } = useDialogs()
  const profile = useProfile()
  const changeDisplayNameMutation = useChangeDisplayNameMutation()
  const signOutMutation = useSignOutMutation()
  const [isRenaming, setIsRenaming] = useState(false)

  async function requestSignOut() {
    const options = { title: t('signOut.title'), message: t('signOut.message'), confirmLabel: t('signOut.action') }
    if (await requestConfirmation(options))
      signOutMutation.mutate()
  }

  return profile && (
    <Screen title={t('account.title')}>
      <Card>
        <Column align="center" gap="sm">
          <Avatar name={profile.displayName} size={80} />
          <Text variant="title" isCentered>{profile.displayName}</Text>
          <Text variant="small" color="textSecondary" isCentered>{t('account.nameHint')}</Text>
        </Column>
      </Card>
      <Card isList>
        <ListRow icon="create-outline" title={t('account.rename')} hasChevron onPress={() => setIsRenaming(true)} />
        <ListRow
          icon="qr-code-outline"
          title={t('account.friendCode')}
          value={formatFriendCode(profile.friendCode)}
          hasChevron
          onPress={() => navigation.navigate('Friends')}
        />
        <ListRow icon="log-out-outline" title={t('signOut.action')} isDestructive onPress={requestSignOut} />
      </Card>
      <Text variant="small" color="textSecondary" isCentered>{t('account.deletionHint')}</Text>
      {isRenaming && (
        <NameSheet
          title={t('account.rename')}
          label={t('account.displayName')}
          defaultName={profile.displayName}
          onSubmit={changeDisplayNameMutation.mutateAsync}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  )
}
