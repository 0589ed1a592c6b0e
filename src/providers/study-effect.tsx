export function StudyEffect() {
  return null
}
