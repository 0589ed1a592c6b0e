import { createRoutineForm } from '@/domain/gym/routine-form'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useSetting } from '@/hooks/use-settings'

export function useRoutineForm(otherNames: readonly string[] = []) {
  return createRoutineForm(useFieldSchemas(), useSetting('weightUnit'), otherNames)
}
