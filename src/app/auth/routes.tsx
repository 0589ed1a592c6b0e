import { RootStack } from '@/app/navigation/root-stack'
import { renderSessionGate } from '@/components/auth/session-gate'
import { AccountScreen } from './account-screen'

export const authRoutes = <RootStack.Screen name="Account" getComponent={() => AccountScreen} layout={renderSessionGate} />
