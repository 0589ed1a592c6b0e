import type { JournalEntry } from '@/domain/journal/journal-entry'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { MoodFace } from './mood-face'

export function JournalEntryCard({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation('journal')
  const navigation = useAppNavigation()
  const { formatRelativeDate, formatMinuteOfDay } = useFormatters()
  const todayDate = useTodayDate()

  return (
    <Card onPress={() => navigation.navigate('JournalEditor', { entryId: entry.id })}>
      <Row gap="md">
        <MoodFace mood={entry.mood} />
        <Column isFlexible>
          <Text variant="bodyBold">{t(`moods.${entry.mood}`)}</Text>
          <Text variant="small" color="textSecondary">
            {`${formatRelativeDate(entry.date, todayDate)} · ${formatMinuteOfDay(entry.minuteOfDay)}`}
          </Text>
        </Column>
      </Row>
      {entry.text !== '' && <Text numberOfLines={5}>{entry.text}</Text>}
    </Card>
  )
}
