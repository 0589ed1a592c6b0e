import type { DevSectionProps } from './dev-controls'
import { SIGN_IN_OUTCOMES } from '@dev/fakes/fake-identity-providers'
import { createSampleNearbyUuid, loadSampleFriends } from '@dev/sample-data/friends'
import { TEST_LOGIN_NAMES } from '@dev/test-logins'
import { capitalize } from 'es-toolkit/string/capitalize'
import { useState } from 'react'
import { Chip } from '@/components/ui/chip'
import { useProfile } from '@/hooks/auth/use-profile'
import { useServiceMutation } from '@/hooks/queries/base'
import { DevGroup, PermissionToggle } from './dev-controls'

interface ChoiceGroupProps<Value> {
  title: string
  values: readonly Value[]
  initialValue: Value
  onChange: (value: Value) => void
}

function ChoiceGroup<Value extends string>({ title, values, initialValue, onChange }: ChoiceGroupProps<Value>) {
  const [selectedValue, setSelectedValue] = useState(initialValue)

  function selectValue(value: Value) {
    setSelectedValue(value)
    onChange(value)
  }

  return (
    <DevGroup title={title}>
      {values.map(value => (
        <Chip
          key={value}
          role="radio"
          label={capitalize(value)}
          isSelected={value === selectedValue}
          onPress={() => selectValue(value)}
        />
      ))}
    </DevGroup>
  )
}

export function SocialSection({ fakes, onClose }: DevSectionProps) {
  const { testLogin, bluetoothDiscovery, voiceRecorder } = fakes
  const isSignedIn = useProfile() !== null
  const loadFriendsMutation = useServiceMutation(loadSampleFriends)
  const createNearbyUserMutation = useServiceMutation(createSampleNearbyUuid)
  return (
    <>
      <ChoiceGroup<string>
        title="Test login"
        values={TEST_LOGIN_NAMES}
        initialValue={testLogin.subject}
        onChange={name => Object.assign(testLogin, { subject: name, displayName: name })}
      />
      <ChoiceGroup
        title="Next sign-in"
        values={SIGN_IN_OUTCOMES}
        initialValue={testLogin.outcome}
        onChange={outcome => Object.assign(testLogin, { outcome })}
      />
      <ChoiceGroup
        title="Bluetooth"
        values={['ready', 'off', 'denied', 'unsupported']}
        initialValue={bluetoothDiscovery.getStatus()}
        onChange={bluetoothDiscovery.setStatus}
      />
      <DevGroup title="Friends and chat">
        <PermissionToggle label="Microphone" permission={voiceRecorder} />
        <Chip label="Interrupt recording" onPress={voiceRecorder.interruptRecording} />
        {isSignedIn && (
          <>
            <Chip label="Add sample friends" onPress={() => loadFriendsMutation.mutate(undefined, { onSuccess: onClose })} />
            <Chip
              label="Add a person nearby"
              onPress={() => createNearbyUserMutation.mutate(undefined, {
                onSuccess: bluetoothDiscovery.addUuidInRange,
                onSettled: onClose,
              })}
            />
          </>
        )}
      </DevGroup>
    </>
  )
}
