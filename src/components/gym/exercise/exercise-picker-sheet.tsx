import type { ExerciseSearchResult } from '@/domain/gym/exercise'
import { xorBy } from 'es-toolkit/array/xorBy'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACING } from '@/config/tokens'
import { MAX_EXERCISE_COUNT } from '@/domain/gym/workout'
import { useTheme } from '@/hooks/use-theme'
import { showToast } from '@/lib/toast'
import { ExerciseBrowser } from './exercise-browser'
import { ExerciseRow } from './exercise-row'

interface ExercisePickerSheetProps {
  /** The number of exercises that the workout or routine already has. */
  existingCount: number
  onPick: (exercises: ExerciseSearchResult[]) => void
  onClose: () => void
}

const styles = StyleSheet.create({
  bar: { margin: SPACING.md, padding: SPACING.xs, paddingLeft: SPACING.xl, borderRadius: RADIUS.pill },
})

/** Picks several exercises, in the order in which they are tapped. */
export function ExercisePickerSheet({ existingCount, onPick, onClose }: ExercisePickerSheetProps) {
  const { t } = useTranslation('gym')
  const { colors } = useTheme()
  const [selection, setSelection] = useState<ExerciseSearchResult[]>([])

  function toggleExercise(exercise: ExerciseSearchResult) {
    const nextSelection = xorBy(selection, [exercise], ({ id }) => id)
    if (existingCount + nextSelection.length > MAX_EXERCISE_COUNT)
      showToast(t('library.limit', { maxCount: MAX_EXERCISE_COUNT }))
    else
      setSelection(nextSelection)
  }

  function confirmSelection() {
    onClose()
    onPick(selection)
  }

  function renderExercise(exercise: ExerciseSearchResult) {
    const isSelected = selection.some(({ id }) => id === exercise.id)
    return <ExerciseRow exercise={exercise} isSelected={isSelected} onPress={() => toggleExercise(exercise)} />
  }

  return (
    <Sheet title={t('library.add')} isFullHeight onClose={onClose}>
      <ExerciseBrowser renderExercise={renderExercise} />
      {selection.length > 0 && (
        <KeyboardStickyView>
          <Row style={[styles.bar, { backgroundColor: colors.fill }]}>
            <Text variant="bodyBold" isFlexible>{t('library.selectedCount', { count: selection.length })}</Text>
            <Button label={t('actions.done')} onPress={confirmSelection} />
          </Row>
        </KeyboardStickyView>
      )}
    </Sheet>
  )
}
