export interface ChatRouteParams {
  Chats: undefined
  Chat: { threadId: string }
}
