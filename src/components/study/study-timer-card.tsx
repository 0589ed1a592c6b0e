import type { PropsWithChildren } from 'react'
import type { StudySession } from '@/domain/study/study-session'
import { range } from 'es-toolkit/math/range'
import { round } from 'es-toolkit/math/round'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { ProgressRing } from '@/components/ui/progress-ring'
import { Text } from '@/components/ui/text'
import { TimerText } from '@/components/ui/timer-text'
import { RADIUS, SPACING } from '@/config/tokens'
import { MS_PER_SECOND } from '@/domain/date'
import { getStudyPhase, getStudyTimerSec } from '@/domain/study/study-timer'
import { useClockValue } from '@/hooks/use-clock'
import { useTheme } from '@/hooks/use-theme'

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xxxl, gap: SPACING.xl },
  countdown: { fontSize: 52, lineHeight: 62 },
  rounds: { alignSelf: 'stretch' },
  round: { flex: 1, maxWidth: 40, height: 6, borderRadius: RADIUS.pill },
})

/** The ring empties during a phase. For a stopwatch it fills once an hour. */
function PhaseRing({ session, color, children }: PropsWithChildren<{ session: StudySession, color: string }>) {
  const fraction = useClockValue((now) => {
    if (session.mode === 'stopwatch')
      return round(getStudyTimerSec(session, now) % 3600 / 3600, 2)
    const { startMs, endMs, remainingSec } = getStudyPhase(session, now)
    return round(remainingSec * MS_PER_SECOND / (endMs - startMs), 2)
  })
  return <ProgressRing size={256} strokeWidth={12} fraction={fraction} color={color}>{children}</ProgressRing>
}

export function StudyTimerCard({ session }: { session: StudySession }) {
  const { t } = useTranslation('study')
  const { colors } = useTheme()
  const phaseKind = useClockValue(now => getStudyPhase(session, now).kind)
  const roundNumber = useClockValue(now => getStudyPhase(session, now).roundNumber)
  const phaseColor = phaseKind === 'focus' ? 'accent' : 'success'
  const isPaused = session.state === 'paused'
  const hasRounds = session.mode === 'rounds'
  const runningText = hasRounds ? t('timer.round', { roundNumber, roundCount: session.roundCount }) : t('modes.stopwatch')

  return (
    <Card style={styles.card}>
      <PhaseRing session={session} color={colors[isPaused ? 'outline' : phaseColor]}>
        <Text role="heading" variant="subheading" color={phaseColor} maxFontSizeMultiplier={1.3}>{t(`phases.${phaseKind}`)}</Text>
        <TimerText
          variant="display"
          maxFontSizeMultiplier={1}
          style={styles.countdown}
          getDurationSec={now => getStudyTimerSec(session, now)}
        />
        <Text color="textSecondary" maxFontSizeMultiplier={1.3}>
          {isPaused ? t('timer.paused') : runningText}
        </Text>
      </PhaseRing>
      {hasRounds && (
        <Row aria-hidden gap="xs" justify="center" style={styles.rounds}>
          {range(session.roundCount).map(roundIndex => (
            <View
              key={roundIndex}
              style={[styles.round, { backgroundColor: roundIndex < roundNumber ? colors.accent : colors.fill }]}
            />
          ))}
        </Row>
      )}
    </Card>
  )
}
