import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/tokens'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTheme } from '@/hooks/use-theme'
import { QuickAddSheet } from './quick-add-sheet'

const styles = StyleSheet.create({
  control: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  search: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  add: { width: MIN_TOUCH_SIZE, justifyContent: 'center' },
})

/** The search field, which opens the Search screen, and the quick add button. */
export function HomeToolbar() {
  const { t } = useTranslation(['dashboard', 'search'])
  const { colors } = useTheme()
  const navigation = useAppNavigation()
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false)
  return (
    <Row>
      <Touchable
        aria-label={t('search:title')}
        style={[styles.control, styles.search, { backgroundColor: colors.surface }]}
        onPress={() => navigation.navigate('Search')}
      >
        <Icon name="search" size={18} color="textSecondary" />
        <Text color="textSecondary" isFlexible>{t('search:field')}</Text>
      </Touchable>
      <Touchable
        aria-label={t('quickAdd.title')}
        style={[styles.control, styles.add, { backgroundColor: colors.accent }]}
        onPress={() => setIsQuickAddOpen(true)}
      >
        <Icon name="add" size={26} color="textInverse" />
      </Touchable>
      {isQuickAddOpen && <QuickAddSheet onClose={() => setIsQuickAddOpen(false)} />}
    </Row>
  )
}
