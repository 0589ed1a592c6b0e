import type { ScreenProps } from '@/config/routes'
import { useTranslation } from 'react-i18next'
import { ExerciseBrowser } from '@/components/gym/exercise/exercise-browser'
import { ExerciseRow } from '@/components/gym/exercise/exercise-row'
import { Screen } from '@/components/ui/screen'
import { listRegionMuscles } from '@/domain/gym/body-map'

export function ExerciseLibraryScreen({ route, navigation }: ScreenProps<'ExerciseLibrary'>) {
  const { t } = useTranslation('gym')
  return (
    <Screen title={t('library.title')} isScrollable={false}>
      <ExerciseBrowser
        initialMuscles={route.params && listRegionMuscles(route.params.region)}
        renderExercise={exercise => (
          <ExerciseRow
            exercise={exercise}
            onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
          />
        )}
      />
    </Screen>
  )
}
