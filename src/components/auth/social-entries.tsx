export function SocialEntries() {
  return null
}
