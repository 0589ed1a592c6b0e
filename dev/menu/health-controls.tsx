import type { DevSectionProps } from './dev-controls'
import { randomInt } from 'es-toolkit/math/randomInt'
import { Chip } from '@/components/ui/chip'
import { useServices } from '@/hooks/use-services'
import { DevGroup, DevToggle, PermissionToggle } from './dev-controls'

export function HealthControls({ fakes: { healthStore, clock }, onClose }: DevSectionProps) {
  const { dataChanges } = useServices()

  function addSample() {
    healthStore.addSample({ measuredAt: clock.getNow() - 1, bpm: randomInt(120, 160), kcal: randomInt(8, 16) })
    dataChanges.emit('healthRecords')
    onClose()
  }

  return (
    <DevGroup title="Health store">
      <PermissionToggle label="Health access" permission={healthStore} />
      <DevToggle label="Store available" initialValue={healthStore.isAvailable()} onChange={healthStore.setAvailable} />
      <Chip label="Add pulse and calories" onPress={addSample} />
    </DevGroup>
  )
}
