export function HideStudiesRow() {
  return null
}
