import type { ReactNode } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { SPACING } from '@/config/tokens'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTheme } from '@/hooks/use-theme'
import { getErrorMessage } from '@/lib/toast'
import { EmptyState } from './empty-state'
import { Screen } from './screen'

export interface QueryResult<Data> {
  data: Data | null | undefined
  error: Error | null
  refetch: () => unknown
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>
  children: (data: Data) => ReactNode
}

/** The state of a query without data: failed, not found (`data` is null) or loading. */
export function QueryFallback({ query }: { query: QueryResult<unknown> }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('errors.loadTitle')}
        message={getErrorMessage(query.error)}
        action={{ label: t('actions.retry'), onPress: () => query.refetch() }}
      />
    )
  }
  if (query.data === null)
    return <EmptyState icon="search-outline" title={t('errors.notFoundTitle')} message={t('errors.notFoundMessage')} />
  return <ActivityIndicator aria-label={t('loading')} color={colors.textSecondary} style={{ padding: SPACING.xxl }} />
}

/** Renders `children` with the query's data, and `QueryFallback` until there is some. `emptyState` is for null data. */
export function QueryState<Data>({ query, emptyState, children }: QueryStateProps<Data> & { emptyState?: ReactNode }) {
  if (query.data === null && emptyState)
    return emptyState
  return query.data === undefined || query.data === null ? <QueryFallback query={query} /> : children(query.data)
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
  if (query.data && !hasLoaded)
    setHasLoaded(true)

  useEffect(() => {
    if (isDeleted && isFocused)
      navigation.goBack()
  }, [isDeleted, isFocused, navigation])

  if (query.data === undefined || query.data === null)
    return <Screen title={title}>{!isDeleted && <QueryFallback query={query} />}</Screen>
  return children(query.data)
}
