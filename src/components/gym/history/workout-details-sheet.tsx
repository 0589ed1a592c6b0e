import type { WorkoutSession } from '@/domain/gym/workout'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { DateTimeField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField, TextField } from '@/components/form/text-field'
import { MS_PER_MINUTE } from '@/domain/date'
import { WORKOUT_DURATION_MIN_RULE } from '@/domain/gym/workout'
import { useEditWorkoutDetailsMutation } from '@/hooks/queries/workout-edits'
import { useTodayDate } from '@/hooks/use-clock'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'

/** Edits the name, start and duration of a finished workout. */
export function WorkoutDetailsSheet({ session, onClose }: { session: WorkoutSession, onClose: () => void }) {
  const { t } = useTranslation('gym')
  const { clock } = useServices()
  const todayDate = useTodayDate()
  const { requiredText, requiredNumber } = useFieldSchemas()
  const editWorkoutDetailsMutation = useEditWorkoutDetailsMutation()
  const storedDurationMs = (session.endedAt ?? session.startedAt) - session.startedAt
  const storedDurationMin = Math.round(storedDurationMs / MS_PER_MINUTE)
  const schema = z.object({
    name: requiredText(),
    startedAt: z.number().refine(startedAt => startedAt <= clock.getNow(), t('history.futureStart')),
    durationMin: requiredNumber(WORKOUT_DURATION_MIN_RULE),
  })
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: session.name, startedAt: session.startedAt, durationMin: String(storedDurationMin) },
  })

  function saveDetails({ name, startedAt, durationMin }: z.output<typeof schema>) {
    // An unchanged duration keeps its seconds.
    const durationMs = durationMin === storedDurationMin ? storedDurationMs : durationMin * MS_PER_MINUTE
    return editWorkoutDetailsMutation.mutateAsync({ workoutId: session.id, name, startedAt, endedAt: startedAt + durationMs })
  }

  return (
    <FormSheet title={t('history.details')} form={form} onSubmit={saveDetails} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('workout.name')} />
      <DateTimeField control={form.control} name="startedAt" label={t('history.start')} maxDate={todayDate} />
      <NumberField control={form.control} name="durationMin" label={t('history.durationMin')} isInteger />
    </FormSheet>
  )
}
