import type { SetMetricKind } from './exercise'
import type { SetValues } from './workout'
import type { Formatters } from '@/domain/formatters'
import type { Translate } from '@/domain/translate'
import { formatTimer } from '@/domain/date'

export const WEIGHT_SIGN_BY_METRIC_KIND: Record<SetMetricKind, string> = {
  'weight-reps': '',
  'bodyweight': '+',
  'assisted': '−',
  'duration': '+',
}

/** "80 kg × 5", "12 reps" or "1:00", and "" for a set without values. */
export function formatSet(set: SetValues, setMetricKind: SetMetricKind, { formatWeight }: Formatters, t: Translate): string {
  const { weightKg, reps, durationSec } = set
  const weightText = weightKg ? WEIGHT_SIGN_BY_METRIC_KIND[setMetricKind] + formatWeight(weightKg) : null
  if (reps === null || (setMetricKind === 'duration' && durationSec !== null))
    return [weightText, durationSec && formatTimer(durationSec)].filter(Boolean).join(' · ')
  return weightText ? `${weightText} × ${reps}` : t('repCount', { ns: 'gym', count: reps })
}

/** "6–8", or "6" without a higher `maxCount`. */
export function formatRange(minCount: number, maxCount: number | null | undefined, formatCount: (count: number) => string) {
  return maxCount && maxCount > minCount ? `${formatCount(minCount)}–${formatCount(maxCount)}` : formatCount(minCount)
}
