import type { Profile, ProviderName } from '@contracts/auth'
import type { ApiClient } from '@/api/api-client'
import type { ServerSettings } from '@/platform/social-dependencies'
import { CREATE_SESSION_ENDPOINT } from '@contracts/auth'
import { CHAT_ENDPOINTS } from '@contracts/chat'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { createApiClient } from '@/api/api-client'
import { TEST_LOGIN_ENDPOINTS } from './test-logins'

/** An account that is driven through the API, without an app. */
export interface TestUser extends Profile {
  token: string
  api: ApiClient
}

export function createOnlineApi(server: ServerSettings, token?: string): ApiClient {
  return createApiClient({ server, connectivity: { isConnected: () => true } }, token === undefined ? undefined : { token })
}

export async function signInTestUser(
  server: ServerSettings,
  { subject, displayName, provider = 'google' }: { subject: string, displayName: string, provider?: ProviderName },
): Promise<TestUser> {
  const api = createOnlineApi(server)
  const credential = await api.callEndpoint(TEST_LOGIN_ENDPOINTS.createCredential, { provider, subject })
  const { token, profile } = await api.callEndpoint(CREATE_SESSION_ENDPOINT, { ...credential, provider, displayName })
  return { ...profile, token, api: createOnlineApi(server, token) }
}

/** Resolves with the ID of their thread. */
export async function createFriendship(sender: Pick<TestUser, 'userId' | 'api'>, recipient: TestUser): Promise<string> {
  await sender.api.callEndpoint(FRIEND_ENDPOINTS.sendRequest, { userId: recipient.userId })
  await recipient.api.callEndpoint(FRIEND_ENDPOINTS.acceptRequest, { userId: sender.userId })
  const { threads } = await sender.api.callEndpoint(CHAT_ENDPOINTS.listThreads, {})
  return threads.find(thread => thread.friendId === recipient.userId)!.id
}
