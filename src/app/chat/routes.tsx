import { RootStack } from '@/app/navigation/root-stack'
import { renderSessionGate } from '@/components/auth/session-gate'
import { ChatScreen } from './chat-screen'
import { ChatsScreen } from './chats-screen'

export const chatRoutes = (
  <RootStack.Group screenLayout={renderSessionGate}>
    <RootStack.Screen name="Chats" component={ChatsScreen} />
    <RootStack.Screen name="Chat" component={ChatScreen} />
  </RootStack.Group>
)
