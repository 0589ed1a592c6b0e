import type { MediaKind } from '@contracts/media'
import type { ServiceContext } from '@/services/dependencies'
import { createSessionApi } from '@/services/auth/session'

/** Downloads the file to `path` unless it is already there. */
export async function cacheMedia(context: ServiceContext, kind: MediaKind, ref: string, path: string) {
  if (!await context.fileStore.hasFile(path))
    await context.fileStore.writeFile(path, await createSessionApi(context).downloadMedia(kind, ref))
}
