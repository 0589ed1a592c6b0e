import type { WorkoutSession } from '@/domain/gym/workout'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { TimerText } from '@/components/ui/timer-text'
import { RADIUS, SPACING } from '@/config/tokens'
import { computeRemainingRestSec, REST_STEP_SEC } from '@/domain/gym/workout'
import { useAdjustRestMutation, useSkipRestMutation } from '@/hooks/queries/workout-edits'

export function RestBar({ session }: { session: WorkoutSession }) {
  const { t } = useTranslation('gym')
  const adjustRestMutation = useAdjustRestMutation()
  const skipRestMutation = useSkipRestMutation()
  const workoutId = session.id
  return (
    <Card style={{ padding: SPACING.sm, paddingLeft: SPACING.xl, borderRadius: RADIUS.pill }}>
      <Row gap="xs">
        <TimerText
          accessibilityHint={t('rest.remaining')}
          variant="display"
          color="accent"
          maxFontSizeMultiplier={1}
          isFlexible
          getDurationSec={now => computeRemainingRestSec(session, now)}
        />
        <Button
          label={`−${REST_STEP_SEC}`}
          accessibilityLabel={t('rest.shorten', { seconds: REST_STEP_SEC })}
          variant="secondary"
          isCompact
          onPress={() => adjustRestMutation.mutate({ workoutId, deltaSec: -REST_STEP_SEC })}
        />
        <Button
          label={`+${REST_STEP_SEC}`}
          accessibilityLabel={t('rest.extend', { seconds: REST_STEP_SEC })}
          variant="secondary"
          isCompact
          onPress={() => adjustRestMutation.mutate({ workoutId, deltaSec: REST_STEP_SEC })}
        />
        <Button label={t('rest.skip')} isCompact onPress={() => skipRestMutation.mutate({ workoutId })} />
      </Row>
    </Card>
  )
}
