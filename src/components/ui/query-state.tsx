import type { ReactNode } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { SPACING } from '@/config/tokens'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTheme } from '@/hooks/use-theme'
import { EmptyState } from './empty-state'
import { ScreenLoadError, SectionLoadError } from './load-error'
import { Screen } from './screen'

export interface QueryResult<Data> {
  data: Data | null | undefined
  error: Error | null
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>
  children: (data: Data) => ReactNode
}

interface QueryFallbackProps {
  query: QueryResult<unknown>
  /** The query is the main content of its screen, rather than that of a card or section. */
  isFullScreen?: boolean
}

/** The state of a query without data: failed, not found (`data` is null) or loading. */
export function QueryFallback({ query, isFullScreen }: QueryFallbackProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  if (query.error)
    return isFullScreen ? <ScreenLoadError error={query.error} /> : <SectionLoadError />
  if (query.data === null)
    return <EmptyState icon="search-outline" title={t('errors.notFoundTitle')} message={t('errors.notFoundMessage')} />
  return <ActivityIndicator aria-label={t('loading')} color={colors.textSecondary} style={{ padding: SPACING.xxl }} />
}

/** Renders `children` with the query's data, and `QueryFallback` until there is some. `emptyState` is for null data. */
export function QueryState<Data>(props: QueryStateProps<Data> & { emptyState?: ReactNode, isFullScreen?: boolean }) {
  const { query, emptyState, isFullScreen, children } = props
  if (query.data === null && emptyState)
    return emptyState
  if (query.data === undefined || query.data === null)
    return <QueryFallback query={query} isFullScreen={isFullScreen} />
  return children(query.data)
}

/**
 * `QueryState` for a whole screen: `children` renders its own `Screen`, and the fallback gets one titled `title`.
 * When the displayed item is deleted, the screen goes back.
 */
export function QueryScreen<Data>({ title, query, children }: QueryStateProps<Data> & { title: string }) {
  const navigation = useAppNavigation()
  const isFocused = useIsFocused()
  const [hasLoaded, setHasLoaded] = useState(false)
  const isDeleted = hasLoaded && query.data === null
  // A form that opened on the data before a failed refetch would save outdated values.
  const data = query.error && !hasLoaded ? undefined : query.data
  if (data && !hasLoaded)
    setHasLoaded(true)

  useEffect(() => {
    if (isDeleted && isFocused)
      navigation.goBack()
  }, [isDeleted, isFocused, navigation])

  if (data === undefined || data === null)
    return <Screen title={title}>{!isDeleted && <QueryFallback query={query} isFullScreen />}</Screen>
  return children(data)
}
