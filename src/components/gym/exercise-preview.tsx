import { useTranslation } from 'react-i18next'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'

const PREVIEW_COUNT = 3

/** The first three exercises of a routine or workout, and how many more there are. */
export function ExercisePreview({ exercises }: { exercises: readonly { name: string, setCount: number }[] }) {
  const { t } = useTranslation('gym')
  const hiddenCount = exercises.length - PREVIEW_COUNT
  return (
    <Column gap="xs">
      {exercises.slice(0, PREVIEW_COUNT).map(({ name, setCount }, exerciseIndex) => (
        <Text key={exerciseIndex} variant="small" color="textSecondary" numberOfLines={2}>
          {`${setCount} × ${name}`}
        </Text>
      ))}
      {hiddenCount > 0 && <Text variant="smallBold" color="textSecondary">{t('moreCount', { count: hiddenCount })}</Text>}
    </Column>
  )
}
