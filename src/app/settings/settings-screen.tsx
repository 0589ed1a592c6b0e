import { useTranslation } from 'react-i18next'
import { AccountCard } from '@/components/auth/account-card'
import { PreferencesCard } from '@/components/settings/preferences-card'
import { Screen } from '@/components/ui/screen'

export function SettingsScreen() {
  const { t } = useTranslation('settings')
  return (
    <Screen title={t('areas.settings')}>
      <AccountCard />
      <PreferencesCard />
    </Screen>
  )
}
