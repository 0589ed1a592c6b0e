import type { MoodPattern } from '@/domain/review/mood-patterns'
import { useTranslation } from 'react-i18next'
import { Divider } from '@/components/ui/card'
import { LabelledBar } from '@/components/ui/labelled-bar'
import { QueryState } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { MIN_SIDE_DAY_COUNT, PATTERN_DAY_COUNT } from '@/domain/review/mood-patterns'
import { useMoodPatternsQuery } from '@/hooks/queries/review'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'
import { ReviewCard } from './review-card'

const MAX_MOOD = 5
const SIDES = ['present', 'absent'] as const

function PatternBars({ pattern }: { pattern: MoodPattern }) {
  const { t } = useTranslation('review')
  const { colors } = useTheme()
  const { formatNumber } = useFormatters()
  return (
    <>
      {SIDES.map(side => (
        <LabelledBar
          key={side}
          label={t(`patterns.${pattern.kind}.${side}`, { name: pattern.name })}
          value={t('patterns.side', { mood: formatNumber(pattern[side].averageMood, 1), count: pattern[side].dayCount })}
          fraction={pattern[side].averageMood / MAX_MOOD}
          color={side === 'present' ? colors.accent : colors.outline}
        />
      ))}
      <Divider />
    </>
  )
}

export function PatternsSection() {
  const { t } = useTranslation('review')
  const query = useMoodPatternsQuery()
  return (
    <QueryState query={query}>
      {patterns => (
        <ReviewCard
          icon="git-compare-outline"
          title={t('patterns.title')}
          emptyMessage={patterns.length === 0 && t('patterns.empty', { dayCount: MIN_SIDE_DAY_COUNT })}
        >
          <Text variant="small" color="textSecondary">{t('patterns.scope', { dayCount: PATTERN_DAY_COUNT })}</Text>
          {patterns.map(pattern => <PatternBars key={pattern.id} pattern={pattern} />)}
          <Text variant="caption" color="textSecondary">{t('patterns.disclaimer')}</Text>
        </ReviewCard>
      )}
    </QueryState>
  )
}
