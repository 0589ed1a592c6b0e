import type { DevSectionProps } from './dev-controls'
import { loadSampleData } from '@dev/sample-data'
import { loadDeviceSamples } from '@dev/sample-data/device'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/date'
import { useServiceMutation } from '@/hooks/queries/base'
import { useClockValue } from '@/hooks/use-clock'
import { DevGroup, DevToggle, PermissionToggle } from './dev-controls'

const CLOCK_STEPS = [
  { label: '+1 min', durationMs: MS_PER_MINUTE },
  { label: '+10 min', durationMs: 10 * MS_PER_MINUTE },
  { label: '+1 hour', durationMs: MS_PER_HOUR },
  { label: '+1 day', durationMs: 24 * MS_PER_HOUR },
  { label: '−1 day', durationMs: -24 * MS_PER_HOUR },
]

export function CoreSection({ fakes, onClose }: DevSectionProps) {
  const { clock, connectivity } = fakes
  const clockText = useClockValue(now => new Date(now).toLocaleString())
  const loadSampleDataMutation = useServiceMutation(async (context) => {
    await loadSampleData(context)
    await loadDeviceSamples(context)
    context.dataChanges.emit('all')
  })
  return (
    <>
      <Button
        label="Load sample data"
        isLoading={loadSampleDataMutation.isPending}
        onPress={() => loadSampleDataMutation.mutate(undefined, { onSuccess: onClose })}
      />
      <DevGroup title={`Clock: ${clockText}`}>
        {CLOCK_STEPS.map(step => (
          <Chip key={step.label} label={step.label} onPress={() => clock.advanceBy(step.durationMs)} />
        ))}
        <Chip label="Reset" onPress={clock.resetOffset} />
      </DevGroup>
      <DevGroup title="Connection and permissions">
        <DevToggle label="Online" initialValue={connectivity.isConnected()} onChange={connectivity.setConnected} />
        <PermissionToggle label="Notifications" permission={fakes.notifications} />
        <PermissionToggle label="Calendars" permission={fakes.deviceCalendars} />
        <PermissionToggle label="Exact alarms" permission={fakes.exactAlarms} />
        <DevToggle
          label="Backup folder"
          initialValue={!fakes.externalDirectories.faults.isUnavailable}
          onChange={isAvailable => Object.assign(fakes.externalDirectories.faults, { isUnavailable: !isAvailable })}
        />
        <PermissionToggle label="Camera" permission={fakes.photoPicker.cameraPermission} />
      </DevGroup>
    </>
  )
}
