import type { Mood } from '@/domain/journal/journal-entry'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { SPACING } from '@/config/tokens'
import { MOODS } from '@/domain/journal/journal-entry'
import { MoodFace } from './mood-face'

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: SPACING.xs },
})

export function MoodPicker({ value, onChange }: { value: Mood | null, onChange: (mood: Mood) => void }) {
  const { t } = useTranslation('journal')

  return (
    <Row role="radiogroup" aria-label={t('form.mood')} gap="xs">
      {MOODS.map(mood => (
        <Touchable key={mood} role="radio" aria-checked={mood === value} style={styles.option} onPress={() => onChange(mood)}>
          <MoodFace mood={mood} size={46} isOutlined={mood !== value} />
          <Text variant="caption" color={mood === value ? 'text' : 'textSecondary'} maxFontSizeMultiplier={1.3}>
            {t(`moods.${mood}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  )
}
