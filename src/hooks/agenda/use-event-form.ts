import type { EventOccurrence, EventValues } from '@/domain/agenda/event'
import type { EditScope } from '@/domain/agenda/series-edit'
import { zodResolver } from '@hookform/resolvers/zod'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { useEffect, useRef, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { adjustEventEnd, createEventSchema } from '@/domain/agenda/event-form'
import { getScopeValues, moveUntilDate } from '@/domain/agenda/series-edit'
import { addDaysToDate, countDaysBetween } from '@/domain/date'
import { useFieldSchemas } from '@/hooks/use-field-schemas'

/** The event form's state. The end follows the start, and so does the until date of a series until the user sets it. */
export function useEventForm(defaultValues: EventValues, occurrence: EventOccurrence | undefined) {
  const [scope, setScope] = useState<EditScope>(defaultValues.frequency === null ? 'series' : 'occurrence')
  const [storedValues, setStoredValues] = useState(defaultValues)
  const form = useForm({ resolver: zodResolver(createEventSchema(useFieldSchemas(), scope)), defaultValues })
  const { control, getValues, setValues } = form
  const watchedValues = useWatch({ control })
  const previousValuesRef = useRef(defaultValues)
  const isUntilDateEditedRef = useRef(false)

  useEffect(() => {
    const values = getValues()
    isUntilDateEditedRef.current = isUntilDateEditedRef.current || values.untilDate !== previousValuesRef.current.untilDate
    const untilDate = isUntilDateEditedRef.current ? values.untilDate : moveUntilDate(storedValues, values)
    const changes = { ...adjustEventEnd(previousValuesRef.current, values), untilDate }
    previousValuesRef.current = { ...values, ...changes }
    if (!isEqual(previousValuesRef.current, values))
      setValues(changes, { shouldDirty: true })
  }, [watchedValues, storedValues, getValues, setValues])

  /** Shows the start of `nextScope`, moved by as many days as the user has moved the current one. */
  function changeScope(nextScope: EditScope) {
    const nextValues = getScopeValues(occurrence!, nextScope)
    const { startDate, repeatCount } = getValues()
    setScope(nextScope)
    setStoredValues(nextValues)
    setValues({
      startDate: addDaysToDate(nextValues.startDate, countDaysBetween(storedValues.startDate, startDate)),
      repeatCount: repeatCount === storedValues.repeatCount ? nextValues.repeatCount : repeatCount,
      monthDay: nextValues.monthDay,
    }, { shouldDirty: true })
  }

  return { form, scope, changeScope }
}
