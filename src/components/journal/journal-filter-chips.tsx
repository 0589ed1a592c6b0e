import type { JournalFilter } from '@/domain/journal/journal-entry'
import { useTranslation } from 'react-i18next'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { Column } from '@/components/ui/layout'
import { MOODS } from '@/domain/journal/journal-entry'
import { useJournalTagsQuery } from '@/hooks/queries/journal'
import { MoodFace } from './mood-face'

/** A line of moods and a line of tags. Pressing the selected chip clears it. */
export function JournalFilterChips({ filter, onChange }: { filter: JournalFilter, onChange: (filter: JournalFilter) => void }) {
  const { t } = useTranslation('journal')
  const { data: tags = [] } = useJournalTagsQuery()

  return (
    <Column>
      <ChipGroup isScrollable>
        {[...MOODS].reverse().map(mood => (
          <Chip
            key={mood}
            role="checkbox"
            label={t(`moods.${mood}`)}
            accessibilityLabel={t('filterBy', { name: t(`moods.${mood}`) })}
            leading={<MoodFace mood={mood} size={18} />}
            isSelected={mood === filter.mood}
            onPress={() => onChange({ ...filter, mood: mood === filter.mood ? undefined : mood })}
          />
        ))}
      </ChipGroup>
      <ChipGroup isScrollable>
        {tags.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            accessibilityLabel={t('filterBy', { name })}
            isSelected={id === filter.tagId}
            onPress={() => onChange({ ...filter, tagId: id === filter.tagId ? undefined : id })}
          />
        ))}
      </ChipGroup>
    </Column>
  )
}
