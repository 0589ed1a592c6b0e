import type { QueryKey } from '@tanstack/react-query'
import type { Database, SqlExecutor } from '@/db/database'
import type { ServiceContext } from '@/services/dependencies'
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query'
import { PAGE_SIZE } from '@/config/limits'
import { useServices } from '@/hooks/use-services'

/** While `queryKey` changes, such as at midnight or on a new month, the previous data stays on screen. */
export function useServiceQuery<Data>(queryKey: QueryKey, loadData: (context: ServiceContext) => Promise<Data>) {
  const context = useServices()
  return useQuery({ queryKey, queryFn: () => loadData(context), placeholderData: keepPreviousData })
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
) {
  const { database } = useServices()
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => listPage(database, pageParam as Row | null),
    initialPageParam: null as Row | null,
    getNextPageParam: lastPage => lastPage.length < PAGE_SIZE ? undefined : lastPage.at(-1),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  })
}

/** Refetches the queries under `invalidates` before it settles. A failure is shown as a toast, unless `isErrorHandled`. */
export function useServiceMutation<Result, Params = void>(
  runService: (context: ServiceContext, params: Params) => Promise<Result>,
  invalidates: readonly QueryKey[],
  { isErrorHandled = false } = {},
) {
  const context = useServices()
  return useMutation({ mutationFn: (params: Params) => runService(context, params), meta: { invalidates, isErrorHandled } })
}

/** `useServiceMutation` for one database function, which runs in a transaction. */
export function useDatabaseMutation<Result, Params = void>(
  writeData: (transaction: SqlExecutor, params: Params) => Promise<Result>,
  invalidates: readonly QueryKey[],
) {
  return useServiceMutation(
    ({ database }, params: Params) => database.runTransaction(transaction => writeData(transaction, params)),
    invalidates,
  )
}
