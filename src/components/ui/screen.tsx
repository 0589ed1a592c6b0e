import type { PropsWithChildren, ReactNode } from 'react'
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { usePreventRemove } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'
import { noop } from 'es-toolkit/function/noop'
import { use, useCallback, useState, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING } from '@/config/tokens'
import { useAppNavigation, useRouteKey } from '@/hooks/use-app-navigation'
import { useFontScale } from '@/hooks/use-font-scale'
import { useTheme } from '@/hooks/use-theme'
import { hasFailedQueryOnRoute } from '@/lib/query-client'
import { IconButton } from './button'
import { Column, Row } from './layout'
import { LoadErrorNotice } from './load-error'
import { Text } from './text'

interface HeaderProps {
  title: string
  subtitle?: string
  /** Trailing header controls. */
  actions?: ReactNode
  /** Replaces going back in the stack. */
  onBack?: () => void
}

export interface ScreenLayoutProps extends HeaderProps, PropsWithChildren {
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode
  /** Pass false when `children` scroll by themselves, as a `List` does. */
  isScrollable?: boolean
  /** Prevents leaving the screen while an operation runs. */
  isBusy?: boolean
}

const MAX_LARGE_TITLE_LENGTH = 20

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: SPACING.xs, paddingRight: SPACING.md, paddingVertical: SPACING.xs },
  tabHeader: { paddingLeft: SPACING.lg, paddingTop: SPACING.md },
  // Wide enough for a long word at the title's largest size.
  largeTitle: { minWidth: 190 },
  largeSubtitle: { width: '100%' },
  indented: { paddingLeft: SPACING.md },
  content: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
})

/** A tab has a large title, which is never truncated, and no back button. */
function Header({ title, subtitle, isTab, actions, onBack }: HeaderProps & { isTab: boolean }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { isLargeText } = useFontScale()
  const variant = isTab && title.length <= MAX_LARGE_TITLE_LENGTH ? 'display' : 'heading'
  const subtitleText = subtitle !== undefined && <Text variant="small" color="textSecondary">{subtitle}</Text>
  return (
    <Row gap="xs" justify="flex-end" isWrapping={isLargeText} style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack ?? navigation.goBack} />}
      <Column isFlexible style={isLargeText && styles.largeTitle}>
        <Text role="heading" variant={variant} numberOfLines={isTab ? undefined : 2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {!isLargeText && subtitleText}
      </Column>
      {Boolean(actions) && <Row gap="xs">{actions}</Row>}
      {isLargeText && subtitleText && <Column style={[styles.largeSubtitle, !isTab && styles.indented]}>{subtitleText}</Column>}
    </Row>
  )
}

/** True while a query that the caller's screen reads has failed. */
export function useHasFailedQuery(): boolean {
  const queryClient = useQueryClient()
  const routeKey = useRouteKey()
  const subscribe = useCallback((listener: () => void) => queryClient.getQueryCache().subscribe(listener), [queryClient])
  return useSyncExternalStore(subscribe, () => hasFailedQueryOnRoute(queryClient, routeKey))
}

export function Screen({ footer, isScrollable = true, isBusy = false, children, ...headerProps }: ScreenLayoutProps) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const backgroundStyle = { backgroundColor: colors.background }
  const tabBarHeight = use(BottomTabBarHeightContext)
  const isTab = tabBarHeight !== undefined
  const bottomInset = isTab ? 0 : insets.bottom
  const coveredHeight = footer ? footerHeight : 0
  const hasFailedQuery = useHasFailedQuery()
  usePreventRemove(isBusy, noop)

  return (
    <Column isFlexible style={[backgroundStyle, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      <Header {...headerProps} isTab={isTab} />
      {hasFailedQuery && <LoadErrorNotice isInset />}
      {isScrollable
        ? (
            <KeyboardAwareScrollView
              bottomOffset={coveredHeight + SPACING.xxxl}
              contentContainerStyle={styles.content}
              keyboardDismissMode="interactive"
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </KeyboardAwareScrollView>
          )
        : <Column isFlexible>{children}</Column>}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
          <Column
            gap="sm"
            style={[styles.footer, backgroundStyle]}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </Column>
  )
}
