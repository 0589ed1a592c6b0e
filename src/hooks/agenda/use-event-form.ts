import type { EditScope, EventValues } from '@/domain/agenda/event'
import { zodResolver } from '@hookform/resolvers/zod'
import { pick } from 'es-toolkit/object/pick'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { createEventSchema, moveEventEnd } from '@/domain/agenda/event-form'
import { useFieldSchemas } from '@/hooks/use-field-schemas'

/** The event form's state. Changing the start moves the end with it. */
export function useEventForm(defaultValues: EventValues, scope: EditScope) {
  const form = useForm({ resolver: zodResolver(createEventSchema(useFieldSchemas(), scope)), defaultValues })
  const { subscribe, getValues, setValue } = form

  useEffect(() => {
    let previousStart = pick(getValues(), ['startDate', 'startMinute'])
    return subscribe({
      name: ['startDate', 'startMinute'],
      formState: { values: true },
      callback: ({ values }) => {
        const start = pick(values, ['startDate', 'startMinute'])
        if (isEqual(start, previousStart))
          return
        const { endDate, endMinute } = moveEventEnd(values, previousStart, start)
        previousStart = start
        setValue('endDate', endDate)
        setValue('endMinute', endMinute)
      },
    })
  }, [subscribe, getValues, setValue])

  return form
}
