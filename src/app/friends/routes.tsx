import { RootStack } from '@/app/navigation/root-stack'
import { renderSessionGate } from '@/components/auth/session-gate'
import { FriendsScreen } from './friends-screen'
import { NearbyScreen } from './nearby-screen'
import { QrScanScreen } from './qr-scan-screen'

export const friendsRoutes = (
  <RootStack.Group screenLayout={renderSessionGate}>
    <RootStack.Screen name="Friends" getComponent={() => FriendsScreen} />
    <RootStack.Screen name="QrScan" getComponent={() => QrScanScreen} />
    <RootStack.Screen name="Nearby" getComponent={() => NearbyScreen} />
  </RootStack.Group>
)
