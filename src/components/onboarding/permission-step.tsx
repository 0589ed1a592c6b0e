import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { IconBadge } from '@/components/ui/icon'
import { PromptLayout } from '@/components/ui/prompt-layout'
import { Text } from '@/components/ui/text'
import { useRequestPermissionMutation } from '@/hooks/queries/permissions'
import { useBackHandler } from '@/hooks/use-back-handler'

export const PERMISSION_STEPS = [
  { name: 'healthStore', icon: 'heart-outline' },
  { name: 'screenTime', icon: 'hourglass-outline' },
  { name: 'notifications', icon: 'notifications-outline' },
] as const

interface PermissionStepProps {
  step: typeof PERMISSION_STEPS[number]
  onBack: () => void
  onContinue: () => void
}

export function PermissionStep({ step, onBack, onContinue }: PermissionStepProps) {
  const { t } = useTranslation('onboarding')
  const requestPermissionMutation = useRequestPermissionMutation(step.name)
  useBackHandler(onBack)
  return (
    <PromptLayout
      onBack={onBack}
      illustration={<IconBadge name={step.icon} tone="accent" size={96} />}
      title={t(`${step.name}.title`)}
      message={t(`${step.name}.message`)}
      buttons={(
        <>
          <Text variant="small" color="textSecondary" isCentered>
            {t('stepPosition', { position: PERMISSION_STEPS.indexOf(step) + 1, total: PERMISSION_STEPS.length })}
          </Text>
          <Button
            label={t(`${step.name}.allow`)}
            isLoading={requestPermissionMutation.isPending}
            onPress={() => requestPermissionMutation.mutate(undefined, { onSuccess: onContinue })}
          />
          <Button label={t('skip')} variant="ghost" onPress={onContinue} />
        </>
      )}
    />
  )
}
