export interface ChatRouteParams {
  Chats: undefined
}
