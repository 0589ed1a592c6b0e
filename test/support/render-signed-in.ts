import type { TestUser } from '@dev/test-users'
import type { TestContext } from './test-context'
import type { ServerSettings } from '@/platform/social-dependencies'
import { act } from '@testing-library/react-native'
import { syncChat } from '@/services/chat/sync-chat'
import { syncFriends } from '@/services/friends/friends'
import { createAppContext } from './render-app'
import { seedSession } from './social'

// Server responses arrive at any time, so React must not expect each update inside `act`. Tests wait with `findBy`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})

/** An installed app on which `user` is signed in, with their friends and threads downloaded. */
export async function createSignedInApp(server: ServerSettings, user: TestUser): Promise<TestContext> {
  const context = await createAppContext({ server })
  await seedSession(context, user)
  await Promise.all([syncFriends(context), syncChat(context)])
  return context
}

export function setConnected(context: TestContext, isConnected: boolean) {
  return act(async () => context.connectivity.setConnected(isConnected))
}
