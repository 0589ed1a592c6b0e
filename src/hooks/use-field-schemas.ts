import type { FieldSchemas } from '@/domain/field-schemas'
import { createFieldSchemas } from '@/domain/field-schemas'
import { useServices } from './use-services'

export function useFieldSchemas(): FieldSchemas {
  return createFieldSchemas(useServices().deviceLocale.decimalSeparator)
}
