import type { Muscle, SetMetricKind } from '@/domain/gym/exercise'
import type { RecordKind } from '@/domain/gym/records'
import type { SetValues } from '@/domain/gym/workout'
import { useTranslation } from 'react-i18next'
import { formatTimer } from '@/domain/date'
import { getRoundIndex } from '@/domain/gym/workout'
import { useFormatters } from '@/hooks/use-formatters'

export const WEIGHT_SIGN_BY_METRIC_KIND: Record<SetMetricKind, string> = {
  'weight-reps': '',
  'bodyweight': '+',
  'assisted': '−',
  'duration': '+',
}

export function useGymFormatters() {
  const { t } = useTranslation('gym')
  const { formatNumber, formatVolume, formatWeight } = useFormatters()
  const formatterByRecordKind: Record<RecordKind, (value: number) => string> = {
    maxWeight: formatWeight,
    bestSet: formatWeight,
    bestSession: formatWeight,
    maxReps: formatNumber,
    volume: formatVolume,
    maxDuration: formatTimer,
  }

  /** "80 kg × 5", "12 reps" or "1:00". */
  function formatSet({ weightKg, reps, durationSec }: SetValues, setMetricKind: SetMetricKind): string {
    const weightText = weightKg ? WEIGHT_SIGN_BY_METRIC_KIND[setMetricKind] + formatWeight(weightKg) : null
    if (reps === null)
      return [weightText, durationSec && formatTimer(durationSec)].filter(Boolean).join(' · ') || '—'
    return weightText ? `${weightText} × ${reps}` : t('repCount', { count: reps })
  }

  return {
    formatSet,
    formatRecord: (kind: RecordKind, value: number) => formatterByRecordKind[kind](value),
    formatMuscles: (muscles: readonly Muscle[]) => muscles.map(muscle => t(`muscles.${muscle}`)).join(', '),
    /** The working set's number, or the letter of its type. */
    formatSetBadge: (sets: readonly SetValues[], set: SetValues) =>
      set.setType === 'normal' ? String(getRoundIndex(sets, set) + 1) : t(`setTypeLetters.${set.setType}`),
  }
}
