export function ChatHeaderButton() {
  return null
}
