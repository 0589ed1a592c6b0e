import type { Exercise } from '@/domain/gym/exercise'
import { useTranslation } from 'react-i18next'
import { BodyFigure, ShadeLegendItem } from '@/components/gym/body-figure'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { computeRegionWeights } from '@/domain/gym/body-map'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'

export function ExerciseMusclesCard({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation('gym')
  const { formatMuscles } = useGymFormatters()
  const shades = Array.from(computeRegionWeights(exercise), ([region, weight]) => (
    { region, shadeLevel: weight === 1 ? 3 : 1 } as const
  ))
  return (
    <Card>
      <BodyFigure shades={shades} scale={0.5} />
      <Column gap="xs">
        <ShadeLegendItem
          shadeLevel={3}
          label={`${t('exercise.primary')}: ${formatMuscles(exercise.primaryMuscles) || t('notSet')}`}
        />
        {exercise.secondaryMuscles.length > 0 && (
          <ShadeLegendItem
            shadeLevel={1}
            label={`${t('exercise.secondary')}: ${formatMuscles(exercise.secondaryMuscles)}`}
          />
        )}
      </Column>
    </Card>
  )
}
