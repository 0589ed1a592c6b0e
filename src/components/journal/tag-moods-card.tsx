import type { DateRange } from '@/domain/date'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { LabelledBar } from '@/components/ui/labelled-bar'
import { Text } from '@/components/ui/text'
import { MOOD_SWATCHES, MOODS, roundMood } from '@/domain/journal/journal-entry'
import { getTagName } from '@/domain/journal/journal-tag'
import { useTagMoodsQuery } from '@/hooks/queries/journal'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'
import { i18n } from '@/lib/i18n'

/** Renders nothing when no entry of `dateRange` has a tag. */
export function TagMoodsCard({ dateRange }: { dateRange: DateRange }) {
  const { t } = useTranslation('journal')
  const { formatNumber } = useFormatters()
  const { swatches } = useTheme()
  const { data: tagMoods = [] } = useTagMoodsQuery(dateRange)

  return tagMoods.length > 0 && (
    <Card>
      <Text role="heading" variant="subheading">{t('trends.byTag')}</Text>
      {tagMoods.map(({ averageMood, entryCount, ...tag }) => (
        <LabelledBar
          key={tag.id}
          label={getTagName(tag, i18n.t)}
          value={t('trends.tagScore', { score: formatNumber(averageMood, 1), count: entryCount })}
          fraction={averageMood / MOODS.length}
          color={swatches[MOOD_SWATCHES[roundMood(averageMood)]]}
        />
      ))}
    </Card>
  )
}
