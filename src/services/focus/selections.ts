import type { SqlExecutor } from '@/db/database'
import type { ServiceContext } from '@/services/dependencies'
import { listAppGroups, updateAppGroup } from '@/db/focus/app-groups'

/** Empties each selection that is not valid on this phone, so that its group asks for its apps again. */
export async function clearInvalidSelections({ screenTime }: ServiceContext, transaction: SqlExecutor) {
  for (const group of await listAppGroups(transaction)) {
    const { restriction, pendingChange } = group
    if (await screenTime.isSelectionValid(restriction.appTokens))
      continue
    await updateAppGroup(transaction, {
      ...group,
      restriction: { ...restriction, appTokens: [] },
      pendingChange: pendingChange && { ...pendingChange, restriction: { ...pendingChange.restriction, appTokens: [] } },
      pastRestrictions: [],
    })
  }
}
