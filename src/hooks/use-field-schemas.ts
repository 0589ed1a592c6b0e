import type { FieldSchemas } from '@/domain/field-schemas'
import { createFieldSchemas } from '@/domain/field-schemas'
import { i18n } from '@/lib/i18n'
import { useServices } from './use-services'

export function useFieldSchemas(): FieldSchemas {
  return createFieldSchemas(useServices().deviceLocale.decimalSeparator, i18n.t)
}
