import type { RoutinePayload } from '@contracts/feed'
import type { ExerciseDefinition } from '@/domain/gym/exercise'
import { EQUIPMENT_TYPES, MUSCLES } from '@/domain/gym/exercise'

/** Drops the muscles and equipment that only a newer version of the app defines. */
export function toExerciseDefinition(item: RoutinePayload['items'][number]): Omit<ExerciseDefinition, 'id'> {
  return {
    name: item.name,
    description: '',
    primaryMuscles: MUSCLES.filter(muscle => item.primaryMuscles.includes(muscle)),
    secondaryMuscles: MUSCLES.filter(muscle => item.secondaryMuscles.includes(muscle)),
    equipment: EQUIPMENT_TYPES.find(equipment => equipment === item.equipment) ?? 'other',
    setMetricKind: item.setMetricKind,
  }
}
