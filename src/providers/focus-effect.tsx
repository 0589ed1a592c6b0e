export function FocusEffect() {
  return null
}
