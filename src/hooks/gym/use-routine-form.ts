import { createRoutineForm } from '@/domain/gym/routine-form'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useSetting } from '@/hooks/use-settings'

export function useRoutineForm() {
  return createRoutineForm(useFieldSchemas(), useSetting('weightUnit'))
}
