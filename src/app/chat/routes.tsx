import { RootStack } from '@/app/navigation/root-stack'
import { renderSessionGate } from '@/components/auth/session-gate'
import { ChatScreen } from './chat-screen'
import { ChatsScreen } from './chats-screen'

export const chatRoutes = (
  <RootStack.Group screenLayout={renderSessionGate}>
    <RootStack.Screen name="Chats" getComponent={() => ChatsScreen} />
    <RootStack.Screen name="Chat" getComponent={() => ChatScreen} />
  </RootStack.Group>
)
