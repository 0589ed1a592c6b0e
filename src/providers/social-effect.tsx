export function SocialEffect() {
  return null
}
