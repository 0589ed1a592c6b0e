// Records, outside the database, the account that Delete all data has yet to delete on the server.
import type { AccountIdentity } from '@/domain/auth/account-identity'
import type { ServiceContext } from '@/services/dependencies'

const UNDELETED_ACCOUNT_KEY = 'undeleted-account'

export function storeUndeletedAccount({ secureStore }: ServiceContext, { userId, identityHash }: AccountIdentity) {
  return secureStore.setItem(UNDELETED_ACCOUNT_KEY, JSON.stringify({ userId, identityHash }))
}

export async function loadUndeletedAccount({ secureStore }: ServiceContext): Promise<AccountIdentity | null> {
  const json = await secureStore.getItem(UNDELETED_ACCOUNT_KEY)
  return json === null ? null : JSON.parse(json)
}

export async function clearUndeletedAccount({ secureStore, dataChanges }: ServiceContext) {
  await secureStore.removeItem(UNDELETED_ACCOUNT_KEY)
  dataChanges.emit('accountDeletion')
}
