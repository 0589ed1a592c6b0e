import type { RoutinePayload, SharePayload, WorkoutPayload } from '@contracts/feed'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { WorkoutMetrics } from '@/components/gym/history/workout-metrics'
import { Button } from '@/components/ui/button'
import { Divider } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { formatTimer, MS_PER_SECOND } from '@/domain/date'
import { toExerciseDefinition } from '@/domain/feed/shared-exercise'
import { computeGoalFraction, formatGoalProgress } from '@/domain/goals/goal'
import { formatRange } from '@/domain/gym/set-format'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'
import { useFormatters } from '@/hooks/use-formatters'
import { i18n } from '@/lib/i18n'

interface ContentProps<Payload> {
  payload: Payload
  /** Lists every exercise from the start. */
  isExpanded?: boolean
}

const COLLAPSED_ROW_COUNT = 3

function ExerciseRows({ rows, isExpanded }: { rows: { name: string, details: (string | false)[] }[], isExpanded?: boolean }) {
  const { t } = useTranslation('gym')
  const [visibleCount, setVisibleCount] = useState(isExpanded ? Infinity : COLLAPSED_ROW_COUNT)
  const count = rows.length - visibleCount
  return (
    <Column gap="sm">
      {rows.slice(0, visibleCount).map(({ name, details }, index) => (
        <Column key={index} accessible>
          <Text variant="smallBold">{name}</Text>
          <Text variant="small" color="textSecondary">{details.filter(Boolean).join(' · ')}</Text>
        </Column>
      ))}
      {count > 0 && (
        <Button label={t('moreCount', { count })} variant="ghost" isCompact onPress={() => setVisibleCount(Infinity)} />
      )}
    </Column>
  )
}

function RoutineContent({ payload, isExpanded }: ContentProps<RoutinePayload>) {
  const { t } = useTranslation(['feed', 'gym'])
  const { formatMuscles } = useGymFormatters()
  const { formatWeight } = useFormatters()
  const rows = payload.items.map((item) => {
    const { primaryMuscles, secondaryMuscles, equipment } = toExerciseDefinition(item)
    const isCustom = item.catalogueId === null
    return {
      name: item.name,
      details: [
        `${item.setCount} × ${formatRange(item.reps, item.maxReps, item.setMetricKind === 'duration' ? formatTimer : String)}`,
        Boolean(item.warmUpCount) && t('gym:warmUpCount', { count: item.warmUpCount }),
        Boolean(item.incrementKg) && t('gym:routine.incrementOf', { weight: formatWeight(item.incrementKg ?? 0) }),
        t('content.rest', { duration: formatTimer(item.restSec) }),
        item.supersetLetter !== null && t('gym:superset.label', { letter: item.supersetLetter }),
        isCustom && formatMuscles([...primaryMuscles, ...secondaryMuscles]),
        isCustom && equipment !== 'other' && t(`gym:equipment.${equipment}`),
      ],
    }
  })
  return <ExerciseRows rows={rows} isExpanded={isExpanded} />
}

function WorkoutContent({ payload, isExpanded }: ContentProps<WorkoutPayload>) {
  const { t } = useTranslation(['feed', 'gym'])
  const { formatSet } = useGymFormatters()
  const rows = payload.exercises.map(({ name, setCount, bestSet, setMetricKind }) => ({
    name,
    details: [
      t('gym:setCount', { count: setCount }),
      t('content.bestSet', { result: formatSet({ ...bestSet, setType: 'normal' }, setMetricKind) }),
    ],
  }))
  return (
    <>
      <WorkoutMetrics overview={{ ...payload, id: '', startedAt: 0, endedAt: payload.durationSec * MS_PER_SECOND }} />
      <Divider />
      <ExerciseRows rows={rows} isExpanded={isExpanded} />
    </>
  )
}

function GoalContent({ payload }: ContentProps<Extract<SharePayload, { kind: 'goal' }>>) {
  const goal = { ...payload, startValue: payload.startValue ?? 0 }
  return (
    <Column gap="sm">
      <ProgressBar label={goal.name} fraction={computeGoalFraction(goal)} />
      <Text variant="small" color="textSecondary" isTabular>
        {formatGoalProgress(goal, i18n.t)}
      </Text>
    </Column>
  )
}

/** Renders a payload in the same way in the preview and in the feed. */
export function ShareContent({ payload, isExpanded }: ContentProps<SharePayload>) {
  const { t } = useTranslation('feed')
  if (payload.kind === 'streak') {
    const streakKind = payload.isAntiHabit ? 'without' : payload.period
    return (
      <Row gap="md">
        <IconBadge name="flame" tone="streak" size={56} />
        <Column isFlexible>
          <Text variant="title" color="streak">{t(`content.streak.${streakKind}`, { count: payload.count })}</Text>
          <Text>{payload.name}</Text>
        </Column>
      </Row>
    )
  }
  return (
    <>
      <Text variant="subheading">{payload.name}</Text>
      {payload.kind === 'routine' && <RoutineContent payload={payload} isExpanded={isExpanded} />}
      {payload.kind === 'workout' && <WorkoutContent payload={payload} isExpanded={isExpanded} />}
      {payload.kind === 'goal' && <GoalContent payload={payload} />}
    </>
  )
}
