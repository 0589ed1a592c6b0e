import type { Task, TaskValues } from './task'
import type { LocalDate } from '@/domain/date'
import type { FieldSchemas } from '@/domain/field-schemas'
import { omit } from 'es-toolkit/object/omit'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { z } from 'zod'
import { isOccurrenceDate, NO_REPEAT } from '@/domain/recurrence'
import { getRemainingRule, normalizeRecurrence, pickRepeatRule, repeatRuleSchema } from '@/domain/repeat-rule'

/** The editor shows a series from its occurrence on `date`, or from its start when it has none on that date. */
export function getTaskValues(task: Task, date: LocalDate | null): TaskValues {
  const values = omit(task, ['id', 'seriesId', 'doneAt'])
  if (task.dueDate === null || date === null)
    return values
  const series = { ...task, startDate: task.dueDate }
  return isOccurrenceDate(series, date) ? { ...values, ...getRemainingRule(series, date), dueDate: date } : values
}

function pickSchedule(values: TaskValues) {
  return { ...pickRepeatRule(values), dueDate: values.dueDate }
}

/** A changed date or repeat restarts a series from the edited occurrence. A done task that starts to repeat reopens. */
export function applyTaskEdit(task: Task, date: LocalDate | null, values: TaskValues): Task {
  const isScheduleUnchanged = isEqual(pickSchedule(values), pickSchedule(getTaskValues(task, date)))
  const doneAt = values.frequency === null ? task.doneAt : null
  return { ...task, ...values, ...pickSchedule(isScheduleUnchanged ? task : values), doneAt }
}

function normalizeTaskValues(values: TaskValues): TaskValues {
  if (values.dueDate === null)
    return { ...values, ...NO_REPEAT, dueMinute: null, reminderLeadMin: null }
  const { startDate: dueDate, ...rule } = normalizeRecurrence(values, values.dueDate)
  return { ...values, ...rule, dueDate }
}

export function createTaskSchema({ requiredText, t }: FieldSchemas) {
  return repeatRuleSchema
    .extend({
      title: requiredText(),
      dueDate: z.string().nullable(),
      dueMinute: z.number().nullable(),
      reminderLeadMin: z.number().nullable(),
    })
    .transform(normalizeTaskValues)
    .refine(
      ({ dueDate, untilDate }) => dueDate === null || untilDate === null || untilDate >= dueDate,
      { path: ['untilDate'], message: t('form.endBeforeStart', { ns: 'agenda' }) },
    )
}
