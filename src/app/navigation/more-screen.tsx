import { difference } from 'es-toolkit/array/difference'
import { useTranslation } from 'react-i18next'
import { SocialEntries } from '@/components/auth/social-entries'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { TileGrid } from '@/components/ui/tile-grid'
import { AREA_LINKS } from '@/config/area-links'
import { TAB_AREAS } from '@/domain/dashboard/layout'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTabAreas, useVisibleItems } from '@/hooks/use-visible-items'

export function MoreScreen() {
  const { t } = useTranslation(['dashboard', 'review'])
  const navigation = useAppNavigation()
  const areas = difference(useVisibleItems(TAB_AREAS), useTabAreas())
  return (
    <Screen title={t('tabs.More')}>
      <TileGrid tiles={areas.map(area => ({ ...AREA_LINKS[area], label: t(`areas.${area}`) }))} />
      <SocialEntries />
      <Card isList>
        <ListRow
          icon="stats-chart-outline"
          title={t('review:titles.week')}
          hasChevron
          onPress={() => navigation.navigate('Review')}
        />
        <ListRow
          icon="swap-horizontal-outline"
          title={t('editor.chooseTabs')}
          hasChevron
          onPress={() => navigation.navigate('DashboardEditor', { listName: 'tabAreas' })}
        />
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
