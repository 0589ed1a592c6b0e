import type { RouteScope } from '@/lib/query-client'
import { useQueryClient } from '@tanstack/react-query'
import { useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { createStore, useStore } from 'zustand'
import { RADIUS, SPACING } from '@/config/tokens'
import { useRouteKey } from '@/hooks/use-app-navigation'
import { useTheme } from '@/hooks/use-theme'
import { isOnRoute, refetchFailedQueries } from '@/lib/query-client'
import { getErrorMessage } from '@/lib/toast'
import { Button } from './button'
import { EmptyState } from './empty-state'
import { Icon } from './icon'
import { StackingRow } from './stacking-row'
import { Text } from './text'

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADIUS.lg },
  inset: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
})

const mountedErrorStatesStore = createStore<RouteScope[]>(() => [])

/** Hides the `LoadErrorNotice` of the caller's route while the caller is mounted. */
function useErrorStateRegistration() {
  const routeKey = useRouteKey()
  useLayoutEffect(() => {
    const errorState = { routeKey }
    mountedErrorStatesStore.setState(states => [...states, errorState], true)
    return () => mountedErrorStatesStore.setState(states => states.filter(state => state !== errorState), true)
  }, [routeKey])
}

/** One press repeats every failed read, because the reads of a screen usually fail together. */
function useRetryAction() {
  const { t } = useTranslation()
  const queryClient = useQueryClient()
  return { label: t('actions.retry'), onPress: () => refetchFailedQueries(queryClient) }
}

function RetryRow({ message }: { message: string }) {
  const { colors } = useTheme()
  const retryAction = useRetryAction()
  return (
    <StackingRow
      justify="flex-end"
      leading={<Icon name="alert-circle-outline" color="danger" />}
      trailing={<Button variant="danger" isCompact {...retryAction} />}
      style={[styles.row, { backgroundColor: colors.dangerTint }]}
    >
      <Text role="alert" variant="small">{message}</Text>
    </StackingRow>
  )
}

/** The error state of a card or section. */
export function SectionLoadError({ message }: { message?: string }) {
  const { t } = useTranslation()
  useErrorStateRegistration()
  return <RetryRow message={message ?? t('errors.loadTitle')} />
}

export function ScreenLoadError({ error }: { error: Error }) {
  const { t } = useTranslation()
  const action = useRetryAction()
  useErrorStateRegistration()
  return <EmptyState icon="alert-circle-outline" title={t('errors.loadTitle')} message={getErrorMessage(error)} action={action} />
}

/** Reports a failed read that has no error state, such as a refetch, a next page or the options of a field. */
export function LoadErrorNotice({ isInset }: { isInset?: boolean }) {
  const { t } = useTranslation()
  const routeKey = useRouteKey()
  const hasErrorState = useStore(mountedErrorStatesStore, states => states.some(state => isOnRoute(state, routeKey)))
  return !hasErrorState && <View style={isInset && styles.inset}><RetryRow message={t('errors.partialLoad')} /></View>
}
