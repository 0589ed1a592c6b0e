import type { Muscle, SetMetricKind } from '@/domain/gym/exercise'
import type { PersonalRecord, SeriesKind } from '@/domain/gym/records'
import type { SetValues, Workout } from '@/domain/gym/workout'
import { compact } from 'es-toolkit/array/compact'
import { useTranslation } from 'react-i18next'
import { formatTimer } from '@/domain/date'
import { formatSet } from '@/domain/gym/set-format'
import { getRoundIndex, isSetDone, listSets } from '@/domain/gym/workout'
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

  /** Names what finishing `workout` deletes. Empty when it deletes nothing. */
  function formatFinishWarning(workout: Workout): string {
    const undoneCount = listSets(workout).filter(set => !isSetDone(set)).length
    const noteCount = workout.exercises.filter(({ note, sets }) => note !== '' && !sets.some(isSetDone)).length
    return compact([
      undoneCount > 0 && t('finish.undoneMessage', { count: undoneCount }),
      noteCount > 0 && t('finish.undoneNotesMessage', { count: noteCount }),
    ]).join(' ')
  }

  return {
    formatFinishWarning,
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
