import type { ResourceName } from '@contracts/socket-events'
import type { ApiClient } from '@/api/api-client'
import type { ServiceContext } from '@/services/dependencies'
import { createSessionApi } from '@/services/auth/session'

/** Runs one exchange with the server per resource at a time, so that an older response never overwrites a newer one. */
export function runSync(context: ServiceContext, resourceName: ResourceName, exchangeData: (api: ApiClient) => Promise<void>) {
  return context.syncMutexes[resourceName].runExclusive(async () => {
    try {
      await exchangeData(createSessionApi(context))
    }
    finally {
      // A failed exchange may have stored some pages.
      context.dataChanges.emit(resourceName)
    }
  })
}
