import type { DevSectionProps } from './dev-controls'

export function SocialSection(_props: DevSectionProps) {
  return null
}
