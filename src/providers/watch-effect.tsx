export function WatchEffect() {
  return null
}
