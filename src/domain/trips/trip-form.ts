import type { FieldSchemas } from '@/domain/field-schemas'
import { z } from 'zod'
import { MAX_NAME_LENGTH } from '@/config/limits'
import { hasDuplicateName } from './trip'

export function createTripSchema({ requiredText, optionalText, t }: FieldSchemas) {
  return z.object({
    name: requiredText(),
    startDate: z.string().nullable(),
    endDate: z.string().nullable(),
    countryCodes: z.array(z.string()),
    members: z.array(z.object({ name: optionalText(MAX_NAME_LENGTH) })).superRefine((members, context) => {
      const names = members.map(member => member.name)
      const duplicateIndex = names.findIndex((_, index) => hasDuplicateName(names.slice(0, index + 1).filter(Boolean)))
      const message = t('members.duplicate', { ns: 'trips' })
      if (duplicateIndex !== -1)
        context.addIssue({ code: 'custom', path: [duplicateIndex, 'name'], message })
    }),
  }).refine(
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
    { path: ['endDate'], error: t('trip.endBeforeStart', { ns: 'trips' }) },
  )
}

export type TripFormValues = z.infer<ReturnType<typeof createTripSchema>>
