import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query'
import type { Database, SqlExecutor } from '@/db/database'
import type { DataChange } from '@/lib/data-change'
import type { ServiceContext } from '@/services/dependencies'
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { PAGE_SIZE } from '@/config/limits'
import { useRouteKey } from '@/hooks/use-app-navigation'
import { useServices } from '@/hooks/use-services'
import { commitWrite } from '@/services/commit-write'

/** While `queryKey` changes, such as at midnight or on a new month, the previous data stays on screen. */
export function useServiceQuery<Data>(queryKey: QueryKey, loadData: (context: ServiceContext) => Promise<Data>) {
  const context = useServices()
  const meta = { routeKey: useRouteKey() }
  return useQuery({ queryKey, queryFn: () => loadData(context), placeholderData: keepPreviousData, meta })
}

export function useDatabaseQuery<Data>(queryKey: QueryKey, loadData: (database: Database) => Promise<Data>) {
  return useServiceQuery(queryKey, context => loadData(context.database))
}

/**
 * A cursor-paged list whose `data` is the flat array of loaded rows.
 * `listPage` returns up to `PAGE_SIZE` rows after `lastRow`, which is null for the first page.
 */
export function usePagedQuery<Row>(
  queryKey: QueryKey,
  listPage: (database: Database, lastRow: Row | null) => Promise<Row[]>,
  isLastPage = (rows: Row[]) => rows.length < PAGE_SIZE,
) {
  const { database } = useServices()
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => listPage(database, pageParam as Row | null),
    initialPageParam: null as Row | null,
    getNextPageParam: lastPage => isLastPage(lastPage) ? undefined : lastPage.at(-1),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    meta: { routeKey: useRouteKey() },
  })
}

/** An edit of the data of every cached query under `queryKey`. */
export interface CacheUpdate {
  queryKey: QueryKey
  updateData: (data: never) => unknown
}

interface MutationOptions<Params> {
  /** The caller renders the error itself, so no toast is shown. */
  isErrorHandled?: boolean
  /** Shows the result of a tick, check or log before it is stored. A failed write rolls the updates back. */
  listCacheUpdates?: (params: Params) => CacheUpdate[]
}

/** Returns the previous data of the updated queries. */
function applyCacheUpdate(queryClient: QueryClient, { queryKey, updateData }: CacheUpdate) {
  const filters = { queryKey, predicate: (query: Query) => query.state.data !== undefined }
  // A fetch that has started would overwrite the update with what it read before the write.
  void queryClient.cancelQueries(filters)
  const previousEntries = queryClient.getQueriesData(filters)
  queryClient.setQueriesData(filters, updateData)
  return previousEntries
}

/** A `CacheUpdate` that maps every loaded row of a `usePagedQuery`. */
export function createPagedUpdate<Row>(queryKey: QueryKey, updateRow: (row: Row) => Row): CacheUpdate {
  return {
    queryKey,
    updateData: (data: InfiniteData<Row[]>) => ({ ...data, pages: data.pages.map(rows => rows.map(updateRow)) }),
  }
}

/** A mutation for a service, which emits its own changes. A failure is shown as a toast. */
export function useServiceMutation<Result, Params = void>(
  runService: (context: ServiceContext, params: Params) => Promise<Result>,
  { isErrorHandled, listCacheUpdates }: MutationOptions<Params> = {},
) {
  const context = useServices()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (params: Params) => runService(context, params),
    meta: { isErrorHandled },
    onMutate: params => listCacheUpdates?.(params).flatMap(update => applyCacheUpdate(queryClient, update)),
    onError: (_error, _params, previousEntries = []) => {
      for (const [queryKey, data] of previousEntries) {
        queryClient.setQueryData(queryKey, data)
        // `data` can hold the update of an earlier write that has also failed.
        void queryClient.invalidateQueries({ queryKey })
      }
    },
  })
}

/** A mutation for one database function, which runs in a transaction and changes `changes`. */
export function useDatabaseMutation<Result, Params = void>(
  writeRows: (transaction: SqlExecutor, params: Params) => Promise<Result>,
  changes: readonly DataChange[],
  options?: MutationOptions<Params>,
) {
  return useServiceMutation(
    (context, params: Params) => commitWrite(context, changes, transaction => writeRows(transaction, params)),
    options,
  )
}
