import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { useAppNavigation } from '@/hooks/use-app-navigation'

export function MoreScreen() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <Screen title={t('tabs.More')} isTab>
      <Card isList>
        <ListRow
          icon="settings-outline"
          title={t('areas.settings')}
          hasChevron
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
    </Screen>
  )
}
