import type { DevSectionProps } from './dev-controls'
import { FocusControls } from './focus-controls'

export function ActivitySection(props: DevSectionProps) {
  return <FocusControls {...props} />
}
