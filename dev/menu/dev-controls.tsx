import type { FakeDependencies } from '@dev/fakes/fake-dependencies'
import type { FakePermission } from '@dev/fakes/fake-permission'
import type { PropsWithChildren } from 'react'
import { useState } from 'react'
import { FieldLayout } from '@/components/form/field'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { useServices } from '@/hooks/use-services'
import { showErrorToast } from '@/lib/toast'
import { runMaintenanceTasks } from '@/services/maintenance'

export interface DevSectionProps {
  fakes: FakeDependencies
  onClose: () => void
}

export function DevGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return <FieldLayout label={title} isStacked><ChipGroup>{children}</ChipGroup></FieldLayout>
}

interface DevToggleProps {
  label: string
  initialValue: boolean
  onChange: (value: boolean) => void
}

export function DevToggle({ label, initialValue, onChange }: DevToggleProps) {
  const [value, setValue] = useState(initialValue)

  function toggleValue() {
    setValue(!value)
    onChange(!value)
  }

  return <Chip role="checkbox" label={label} isSelected={value} onPress={toggleValue} />
}

/** Grants or denies a permission, with the effects of returning from the system settings. */
export function PermissionToggle({ label, permission }: { label: string, permission: FakePermission }) {
  const context = useServices()

  function setIsGranted(isGranted: boolean) {
    permission.setPermissionStatus(isGranted ? 'granted' : 'denied')
    context.dataChanges.emit('permissions')
    runMaintenanceTasks(context).catch(showErrorToast)
  }

  return <DevToggle label={label} initialValue={permission.isGranted()} onChange={setIsGranted} />
}
