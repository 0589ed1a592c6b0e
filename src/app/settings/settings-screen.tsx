import type { ScreenProps } from '@/config/routes'
import { useTranslation } from 'react-i18next'
import { AccountCard } from '@/components/auth/account-card'
import { DeleteAllDataButton } from '@/components/settings/delete-all-data-button'
import { PermissionsCard } from '@/components/settings/permissions-card'
import { PreferencesCard } from '@/components/settings/preferences-card'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { useLastExportText } from '@/hooks/settings/use-last-export-text'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'import'])
  const links = [
    { routeName: 'Export', icon: 'share-outline', title: t('export.title'), subtitle: useLastExportText() },
    { routeName: 'Restore', icon: 'refresh-outline', title: t('restore.title'), subtitle: t('restore.subtitle') },
    { routeName: 'Import', icon: 'download-outline', title: t('import:title'), subtitle: t('import:subtitle') },
    { routeName: 'About', icon: 'information-circle-outline', title: t('about.title'), subtitle: t('about.subtitle') },
  ] as const
  return (
    <Screen title={t('areas.settings')}>
      <AccountCard />
      <SectionHeader title={t('preferences')} />
      <PreferencesCard />
      <SectionHeader title={t('permissions.title')} />
      <PermissionsCard />
      <SectionHeader title={t('data')} />
      <Card isList>
        {links.map(({ routeName, ...rowProps }) => (
          <ListRow key={routeName} {...rowProps} hasChevron onPress={() => navigation.navigate(routeName)} />
        ))}
      </Card>
      <DeleteAllDataButton />
    </Screen>
  )
}
