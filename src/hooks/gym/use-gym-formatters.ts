import type { Muscle, SetMetricKind } from '@/domain/gym/exercise'
import type { PersonalRecord, SeriesKind } from '@/domain/gym/records'
import type { SetValues } from '@/domain/gym/workout'
import { useTranslation } from 'react-i18next'
import { formatTimer } from '@/domain/date'
import { formatSet } from '@/domain/gym/set-format'
import { getRoundIndex } from '@/domain/gym/workout'
import { useFormatters } from '@/hooks/use-formatters'

export function useGymFormatters() {
  const { t, i18n } = useTranslation('gym')
  const formatters = useFormatters()
  const { formatNumber, formatVolume, formatWeight } = formatters
  const formatterByRecordKind: Record<SeriesKind, (value: number) => string> = {
    maxWeight: formatWeight,
    bestSet: formatWeight,
    bestSession: formatWeight,
    maxReps: formatNumber,
    volume: formatVolume,
    maxDuration: formatTimer,
    oneRepMax: formatVolume,
    minAssistance: formatWeight,
  }

  return {
    formatSet: (set: SetValues, setMetricKind: SetMetricKind) => formatSet(set, setMetricKind, formatters, i18n.t) || '—',
    formatRecord: (kind: SeriesKind, value: number) => formatterByRecordKind[kind](value),
    /** "80 kg × 5" for a best set, and undefined for the other kinds. */
    formatRecordSet: ({ value, reps }: PersonalRecord) => reps === null ? undefined : `${formatWeight(value / reps)} × ${reps}`,
    formatMuscles: (muscles: readonly Muscle[]) => muscles.map(muscle => t(`muscles.${muscle}`)).join(', '),
    /** The working set's number, or the letter of its type. */
    formatSetBadge: (sets: readonly SetValues[], set: SetValues) =>
      set.setType === 'normal' ? String(getRoundIndex(sets, set) + 1) : t(`setTypeLetters.${set.setType}`),
  }
}
