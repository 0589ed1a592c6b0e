import { RootStack } from '@/app/navigation/root-stack'
import { renderSessionGate } from '@/components/auth/session-gate'
import { FeedScreen } from './feed-screen'

export const feedRoutes = <RootStack.Screen name="Feed" getComponent={() => FeedScreen} layout={renderSessionGate} />
