import type { DevSectionProps } from './dev-controls'

export function ActivitySection(_props: DevSectionProps) {
  return null
}
