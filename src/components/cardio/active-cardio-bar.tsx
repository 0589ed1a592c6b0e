export function ActiveCardioBar() {
  return null
}
