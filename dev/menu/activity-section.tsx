import type { DevSectionProps } from './dev-controls'
import { FocusControls } from './focus-controls'
import { HealthControls } from './health-controls'
import { WatchControls } from './watch-controls'

export function ActivitySection(props: DevSectionProps) {
  return (
    <>
      <FocusControls {...props} />
      <HealthControls {...props} />
      <WatchControls {...props} />
    </>
  )
}
