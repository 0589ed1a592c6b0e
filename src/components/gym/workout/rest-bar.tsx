import type { WorkoutSession } from '@/domain/gym/workout'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { TimerText } from '@/components/ui/timer-text'
import { MIN_TOUCH_SIZE, SPACING } from '@/config/tokens'
import { computeRemainingRestSec, REST_STEP_SEC } from '@/domain/gym/workout'
import { useAdjustRestMutation, useSkipRestMutation } from '@/hooks/queries/workout-edits'
import { useFontScale } from '@/hooks/use-font-scale'

export function RestBar({ session }: { session: WorkoutSession }) {
  const { t } = useTranslation('gym')
  const adjustRestMutation = useAdjustRestMutation()
  const skipRestMutation = useSkipRestMutation()
  const { isLargeText } = useFontScale()
  const workoutId = session.id
  return (
    <Card style={{ padding: SPACING.sm, borderRadius: MIN_TOUCH_SIZE / 2 + SPACING.sm }}>
      <Row gap="xs" isWrapping>
        <TimerText
          accessibilityHint={t('rest.remaining')}
          variant="display"
          color="accent"
          maxFontSizeMultiplier={1.3}
          style={{ flexGrow: 1, paddingLeft: SPACING.md }}
          getDurationSec={now => computeRemainingRestSec(session, now)}
        />
        <Button
          label={`−${REST_STEP_SEC}`}
          accessibilityLabel={t('rest.shorten', { seconds: REST_STEP_SEC })}
          variant="secondary"
          isCompact
          isRepeatable
          onPress={() => adjustRestMutation.mutate({ workoutId, deltaSec: -REST_STEP_SEC })}
        />
        <Button
          label={`+${REST_STEP_SEC}`}
          accessibilityLabel={t('rest.extend', { seconds: REST_STEP_SEC })}
          variant="secondary"
          isCompact
          isRepeatable
          onPress={() => adjustRestMutation.mutate({ workoutId, deltaSec: REST_STEP_SEC })}
        />
        <Button
          label={t('rest.skip')}
          isCompact
          isFlexible={isLargeText}
          onPress={() => skipRestMutation.mutate({ workoutId })}
        />
      </Row>
    </Card>
  )
}
