import { FocusEffect } from './focus-effect'
import { JournalLockEffect } from './journal-lock-effect'
import { MaintenanceEffect } from './maintenance-effect'
import { NotificationTapEffect } from './notification-tap-effect'
import { ReachedGoalEffect } from './reached-goal-effect'
import { SocialEffect } from './social-effect'
import { StudyEffect } from './study-effect'
import { TimerTapEffect } from './timer-tap-effect'
import { WatchEffect } from './watch-effect'

/** App-wide effects. They mount after onboarding, once the navigator is ready. */
export function AppEffects() {
  return (
    <>
      <MaintenanceEffect />
      <NotificationTapEffect />
      <TimerTapEffect />
      <FocusEffect />
      <WatchEffect />
      <StudyEffect />
      <ReachedGoalEffect />
      <JournalLockEffect />
      <SocialEffect />
    </>
  )
}
