import type { Query, QueryKey, UseQueryResult } from '@tanstack/react-query'
import type { DataChange } from './data-change'
import { MutationCache, notifyManager, partialMatchKey, QueryClient } from '@tanstack/react-query'
import { QUERY_KEYS_BY_CHANGE } from './query-keys'
import { showErrorToast } from './toast'

export interface RouteScope {
  /** The route of the component that reads a query. Sheet content and app-wide effects have none. */
  routeKey?: string
}

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The caller renders the error itself, so no toast is shown. */
      isErrorHandled?: boolean
    }
  }
}

const FAILED_QUERY_FILTERS = { predicate: (query: Query) => query.state.status === 'error' }

// With the default `setTimeout`, a second tap can arrive before a button renders the pending state of its mutation.
notifyManager.setScheduler(queueMicrotask)

/** Refetches the mounted queries under `queryKeys` and drops the rest, so that no form opens on outdated data. */
async function refreshQueries(queryClient: QueryClient, queryKeys: readonly QueryKey[]): Promise<void> {
  const isOutdated = (query: Query) => queryKeys.some(queryKey => partialMatchKey(query.queryKey, queryKey))
  // Invalidation alone lets a first fetch finish, although it may have read before the write.
  await queryClient.cancelQueries({ predicate: isOutdated })
  queryClient.removeQueries({ predicate: query => isOutdated(query) && query.getObserversCount() === 0 })
  await queryClient.invalidateQueries({ predicate: isOutdated })
}

/** A scope without a route is part of every route. */
export function isOnRoute(scope: RouteScope, routeKey: string | undefined): boolean {
  return scope.routeKey === undefined || scope.routeKey === routeKey
}

export function hasFailedQueryOnRoute(queryClient: QueryClient, routeKey: string | undefined): boolean {
  const observers = queryClient.getQueryCache().findAll(FAILED_QUERY_FILTERS).flatMap(query => query.observers)
  return observers.some(({ options: { meta } }) => meta !== undefined && isOnRoute(meta, routeKey))
}

export function refetchFailedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({ ...FAILED_QUERY_FILTERS, type: 'active' })
}

/**
 * The data of `query`, for an event handler that cannot decide without it. A pending or failed read is repeated.
 * When that fails too, it shows a toast and resolves with undefined.
 */
export async function resolveQueryData<Data>(query: UseQueryResult<Data>): Promise<Data | undefined> {
  const { data, error } = query.isSuccess ? query : await query.refetch()
  if (!error)
    return data
  showErrorToast(error)
}

/** `handleDataChange` refreshes the client's outdated queries. A mutation settles after the refreshes that began during it. */
export function createQueryClient() {
  const pendingChanges: DataChange[] = []
  const refreshesByMutation = new WeakMap<object, Promise<void>[]>()

  const queryClient = new QueryClient({
    // Local data needs no connection and changes only through writes that emit a change.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, mutation) => Promise.all(refreshesByMutation.get(mutation) ?? []),
      onError: (error, _variables, _result, { meta }) => {
        if (!meta?.isErrorHandled)
          showErrorToast(error)
      },
    }),
  })

  function refreshPendingQueries() {
    return refreshQueries(queryClient, pendingChanges.splice(0).flatMap(change => QUERY_KEYS_BY_CHANGE[change]))
  }

  function handleDataChange(change: DataChange) {
    // The refresh starts in a microtask, so that the changes of one write share it.
    if (pendingChanges.length === 0) {
      const refresh = Promise.resolve().then(refreshPendingQueries)
      for (const mutation of queryClient.getMutationCache().findAll({ status: 'pending' }))
        refreshesByMutation.set(mutation, [...refreshesByMutation.get(mutation) ?? [], refresh])
    }
    pendingChanges.push(change)
  }

  return { queryClient, handleDataChange }
}
