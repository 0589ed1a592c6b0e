import type { CardioSession } from '@/domain/cardio/cardio-session'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { HealthNotice } from '@/components/health/health-notice'
import { LiveHealthCard } from '@/components/health/live-health-card'
import { Button } from '@/components/ui/button'
import { Column, Row } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { Text } from '@/components/ui/text'
import { TimerText } from '@/components/ui/timer-text'
import { SPACING } from '@/config/tokens'
import { computeActiveSec, getLastSegment, MAX_SEGMENT_COUNT } from '@/domain/cardio/cardio-session'
import { useCardioTypeMenu } from '@/hooks/cardio/use-cardio-type-menu'
import { useAddCardioSegmentMutation, useFinishCardioMutation, useSetCardioPausedMutation } from '@/hooks/queries/cardio'
import { DiscardCardioButton } from './discard-cardio-button'
import { SegmentList } from './segment-list'

const styles = StyleSheet.create({
  timer: { paddingVertical: SPACING.xxl },
  timerText: { fontSize: 72, lineHeight: 84 },
})

export function CardioTimerView({ session }: { session: CardioSession }) {
  const { t } = useTranslation('cardio')
  const setCardioPausedMutation = useSetCardioPausedMutation()
  const addCardioSegmentMutation = useAddCardioSegmentMutation()
  const finishCardioMutation = useFinishCardioMutation()
  const sessionId = session.id
  const isPaused = session.resumedAt === null
  const showSegmentMenu = useCardioTypeMenu(t('segments.next'), type => addCardioSegmentMutation.mutate({ sessionId, type }))

  return (
    <Screen
      title={t(`types.${getLastSegment(session).type}`)}
      actions={<Button label={t('timer.finish')} isCompact onPress={() => finishCardioMutation.mutate({ sessionId })} />}
      footer={(
        <Row isWrapping>
          <Button
            label={t('segments.next')}
            variant="secondary"
            isFlexible
            isDisabled={session.segments.length >= MAX_SEGMENT_COUNT}
            onPress={showSegmentMenu}
          />
          <Button
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'timer.resume' : 'timer.pause')}
            isFlexible
            onPress={() => setCardioPausedMutation.mutate({ sessionId, isPaused: !isPaused })}
          />
        </Row>
      )}
    >
      <Column align="center" style={styles.timer}>
        <TimerText
          variant="display"
          color={isPaused ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={1}
          style={styles.timerText}
          getDurationSec={now => computeActiveSec(session, now)}
        />
        <Text variant="bodyBold" color={isPaused ? 'streak' : 'textSecondary'}>
          {t(isPaused ? 'timer.paused' : 'timer.total')}
        </Text>
      </Column>
      <LiveHealthCard session={session} />
      <SectionHeader title={t('segments.title')} />
      <SegmentList session={session} />
      <HealthNotice />
      <DiscardCardioButton sessionId={sessionId} />
    </Screen>
  )
}
