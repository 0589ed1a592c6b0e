import { useState } from 'react'
import { UndeletedAccountSheet } from '@/components/auth/undeleted-account-sheet'
import { PERMISSION_STEPS, PermissionStep } from '@/components/onboarding/permission-step'
import { WelcomeStep } from '@/components/onboarding/welcome-step'
import { FIRST_STEPS } from '@/domain/dashboard/layout'
import { useUpdateSettings } from '@/hooks/use-settings'

export function OnboardingScreen() {
  const updateSettings = useUpdateSettings()
  // -1 is the welcome step.
  const [stepIndex, setStepIndex] = useState(-1)
  const step = PERMISSION_STEPS[stepIndex]

  function advanceStep() {
    if (stepIndex === PERMISSION_STEPS.length - 1)
      updateSettings({ isOnboardingComplete: true, firstSteps: [...FIRST_STEPS] })
    else
      setStepIndex(stepIndex + 1)
  }

  return (
    <>
      {step
        ? <PermissionStep key={step.name} step={step} onBack={() => setStepIndex(stepIndex - 1)} onContinue={advanceStep} />
        : <WelcomeStep onContinue={advanceStep} />}
      <UndeletedAccountSheet />
    </>
  )
}
