import type { InstalledApp } from '@/platform/screen-time'
import { sortBy } from 'es-toolkit/array/sortBy'
import { xor } from 'es-toolkit/array/xor'
import { Image } from 'expo-image'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/ui/button'
import { CheckMark } from '@/components/ui/checkbox'
import { EmptyState } from '@/components/ui/empty-state'
import { IconBadge } from '@/components/ui/icon'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { SearchField } from '@/components/ui/search-field'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { SPACING } from '@/config/tokens'
import { normalizeText } from '@/domain/text'
import { useInstalledAppsQuery } from '@/hooks/queries/focus'

interface AppListSheetProps {
  listApps: () => Promise<InstalledApp[]>
  appTokens: string[]
  onChange: (appTokens: string[]) => void
  onClose: () => void
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { width: 40, height: 40 },
})

/** Social apps come first. */
function searchApps(apps: readonly InstalledApp[], searchText: string): InstalledApp[] {
  const matches = apps.filter(app => normalizeText(app.name).includes(normalizeText(searchText.trim())))
  return sortBy(matches, [app => Number(!app.isSocial), app => normalizeText(app.name)])
}

function AppRow({ app, isSelected, onPress }: { app: InstalledApp, isSelected: boolean, onPress: () => void }) {
  const { t } = useTranslation('focus')
  return (
    <Touchable role="checkbox" aria-label={app.name} aria-checked={isSelected} style={styles.row} onPress={onPress}>
      {app.iconUri === null
        ? <IconBadge name="apps" />
        : <Image source={app.iconUri} recyclingKey={app.id} style={styles.icon} />}
      <Column isFlexible>
        <Text numberOfLines={1}>{app.name}</Text>
        {app.isSocial && <Text variant="caption" color="textSecondary">{t('picker.social')}</Text>}
      </Column>
      <CheckMark isChecked={isSelected} />
    </Touchable>
  )
}

/** The app picker for platforms without a system one. */
export function AppListSheet({ listApps, appTokens, onChange, onClose }: AppListSheetProps) {
  const { t } = useTranslation('focus')
  const { data: apps, error } = useInstalledAppsQuery(listApps)
  const [searchText, setSearchText] = useState('')
  return (
    <Sheet title={t('editor.chooseApps')} isFullHeight onClose={onClose}>
      <Column style={styles.section}>
        <SearchField label={t('picker.search')} value={searchText} onChange={setSearchText} />
      </Column>
      <List
        query={{ data: apps && searchApps(apps, searchText), error }}
        gap={0}
        scrollResetKey={searchText}
        renderItem={app => (
          <AppRow app={app} isSelected={appTokens.includes(app.id)} onPress={() => onChange(xor(appTokens, [app.id]))} />
        )}
        emptyState={<EmptyState icon="search-outline" title={t('picker.emptyTitle')} message={t('picker.emptyMessage')} />}
      />
      <Column style={styles.section}>
        <Button label={t('picker.done', { count: appTokens.length })} onPress={onClose} />
      </Column>
    </Sheet>
  )
}
