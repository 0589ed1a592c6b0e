import { useTranslation } from 'react-i18next'
import { SocialEntries } from '@/components/auth/social-entries'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { TileGrid } from '@/components/ui/tile-grid'
import { AREA_LINKS } from '@/config/area-links'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useVisibleItems } from '@/hooks/use-visible-items'

const AREAS = ['study', 'school', 'agenda', 'tasks', 'shopping', 'trips', 'notes', 'albums'] as const

export function MoreScreen() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const areas = useVisibleItems(AREAS)
  return (
    <Screen title={t('tabs.More')} isTab>
      <TileGrid tiles={areas.map(area => ({ ...AREA_LINKS[area], label: t(`areas.${area}`) }))} />
      <SocialEntries />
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
