import { createCardioForms } from '@/domain/cardio/cardio-form'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'
import { useSetting } from '@/hooks/use-settings'

export function useCardioForms() {
  return createCardioForms(useFieldSchemas(), useSetting('distanceUnit'), useServices().clock.getNow)
}
