import type { Muscle, SetMetricKind } from '@/domain/gym/exercise'
import type { RecordKind } from '@/domain/gym/records'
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
  const formatterByRecordKind: Record<RecordKind, (value: number) => string> = {
    maxWeight: formatWeight,
    bestSet: formatWeight,
    bestSession: formatWeight,
    maxReps: formatNumber,
    volume: formatVolume,
    maxDuration: formatTimer,
  }

  return {
    formatSet: (set: SetValues, setMetricKind: SetMetricKind) => formatSet(set, setMetricKind, formatters, i18n.t) || '—',
    formatRecord: (kind: RecordKind, value: number) => formatterByRecordKind[kind](value),
    formatMuscles: (muscles: readonly Muscle[]) => muscles.map(muscle => t(`muscles.${muscle}`)).join(', '),
    /** The working set's number, or the letter of its type. */
    formatSetBadge: (sets: readonly SetValues[], set: SetValues) =>
      set.setType === 'normal' ? String(getRoundIndex(sets, set) + 1) : t(`setTypeLetters.${set.setType}`),
  }
}
