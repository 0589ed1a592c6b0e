import type { QueryKey } from '@tanstack/react-query'
import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query'
import { showErrorToast } from './toast'

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Queries that refetch before the mutation settles. */
      invalidates?: readonly QueryKey[]
      /** The caller renders the error itself, so no toast is shown. */
      isErrorHandled?: boolean
    }
  }
}

// With the default `setTimeout`, a second tap can arrive before a button knows that its mutation is pending.
notifyManager.setScheduler(queueMicrotask)

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // Local data needs no connection and changes only through writes that invalidate it.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, { meta }) =>
        Promise.all((meta?.invalidates ?? []).map(queryKey => refreshQueries(queryClient, queryKey))),
      onError: (error, _variables, _result, { meta }) => {
        if (!meta?.isErrorHandled)
          showErrorToast(error)
      },
    }),
  })
  return queryClient
}

/** Refetches the mounted queries under `queryKey` and drops the rest, so that no form opens on outdated data. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone lets a first fetch finish, although it may have read before the write.
  await queryClient.cancelQueries({ queryKey, predicate: query => query.state.data === undefined })
  queryClient.removeQueries({ queryKey, predicate: query => query.getObserversCount() === 0 })
  return queryClient.invalidateQueries({ queryKey })
}
