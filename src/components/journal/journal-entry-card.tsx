import type { StoredJournalEntry } from '@/domain/journal/journal-entry'
import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { RADIUS } from '@/config/tokens'
import { useJournalTagsQuery } from '@/hooks/queries/journal'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'
import { MoodFace } from './mood-face'

const styles = StyleSheet.create({
  photo: { width: 64, height: 64, borderRadius: RADIUS.md },
})

export function JournalEntryCard({ entry }: { entry: StoredJournalEntry }) {
  const { t } = useTranslation('journal')
  const navigation = useAppNavigation()
  const { formatRelativeDate, formatMinuteOfDay } = useFormatters()
  const todayDate = useTodayDate()
  const { fileStore } = useServices()
  const { data: tags = [] } = useJournalTagsQuery()
  const tagNames = tags.filter(tag => entry.tagIds.includes(tag.id)).map(tag => tag.name)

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
      {tagNames.length > 0 && <Text variant="smallBold" color="accent">{tagNames.join(' · ')}</Text>}
      {entry.text !== '' && <Text numberOfLines={5}>{entry.text}</Text>}
      {entry.photoPaths.length > 0 && (
        <Row aria-label={t('photoCount', { count: entry.photoPaths.length })} isWrapping>
          {entry.photoPaths.map(path => (
            <Image key={path} source={fileStore.getFileUri(path)} cachePolicy="memory" style={styles.photo} />
          ))}
        </Row>
      )}
    </Card>
  )
}
