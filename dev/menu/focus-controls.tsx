import type { DevSectionProps } from './dev-controls'
import { uniq } from 'es-toolkit/array/uniq'
import { Chip } from '@/components/ui/chip'
import { useServiceMutation } from '@/hooks/queries/base'
import { showToast } from '@/lib/toast'
import { syncFocus } from '@/services/focus/sync-focus'
import { DevGroup, PermissionToggle } from './dev-controls'

const USAGE_STEP_MIN = 10

export function FocusControls({ fakes: { screenTime }, onClose }: DevSectionProps) {
  const syncFocusMutation = useServiceMutation(syncFocus)
  const appTokens = uniq(screenTime.listShieldRules().flatMap(rule => rule.appTokens))

  function openApp(appToken: string) {
    if (!screenTime.isAppShielded(appToken))
      showToast(`${appToken} opened without a pause`)
    screenTime.openApp(appToken)
    syncFocusMutation.mutate()
    onClose()
  }

  function addUsage(appToken: string) {
    screenTime.addUsage(appToken, USAGE_STEP_MIN)
    syncFocusMutation.mutate()
  }

  return (
    <DevGroup title="Limited apps">
      <PermissionToggle label="Screen time" permission={screenTime} />
      {appTokens.map(token => <Chip key={token} label={`Open ${token}`} onPress={() => openApp(token)} />)}
      {appTokens.map(token => <Chip key={token} label={`${token} +${USAGE_STEP_MIN} min`} onPress={() => addUsage(token)} />)}
    </DevGroup>
  )
}
