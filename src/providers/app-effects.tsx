import { MaintenanceEffect } from './maintenance-effect'
import { NotificationTapEffect } from './notification-tap-effect'

/** App-wide effects. They mount after onboarding, once the navigator is ready. */
export function AppEffects() {
  return (
    <>
      <MaintenanceEffect />
      <NotificationTapEffect />
    </>
  )
}
