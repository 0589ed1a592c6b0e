export function ActiveStudyBar() {
  return null
}
