import type { ScreenProps } from '@/config/routes'
import type { Routine } from '@/domain/gym/routine'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { WeekdaysField } from '@/components/form/choice-fields'
import { FormScreen } from '@/components/form/form-screen'
import { TextField } from '@/components/form/text-field'
import { RoutineItemsField } from '@/components/gym/routine/routine-items-field'
import { QueryScreen } from '@/components/ui/query-state'
import { listOtherNames } from '@/domain/names'
import { useRoutineForm } from '@/hooks/gym/use-routine-form'
import { useRoutineQuery, useRoutinesQuery, useSaveRoutineMutation } from '@/hooks/queries/routines'
import { useServices } from '@/hooks/use-services'

function RoutineForm({ routine }: { routine?: Routine }) {
  const { t } = useTranslation('gym')
  const { generateId } = useServices()
  const saveRoutineMutation = useSaveRoutineMutation()
  const { data: routines = [] } = useRoutinesQuery()
  const { schema, toFormItem } = useRoutineForm(listOtherNames(routines, routine?.name))
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: routine?.name ?? '', weekdays: routine?.weekdays ?? [], items: routine?.items.map(toFormItem) ?? [] },
  })
  return (
    <FormScreen
      title={t(routine ? 'routine.edit' : 'routine.new')}
      form={form}
      onSubmit={values => saveRoutineMutation.mutateAsync({ ...values, id: routine?.id ?? generateId() })}
    >
      <TextField control={form.control} name="name" label={t('routine.name')} placeholder={t('routine.nameExample')} />
      <WeekdaysField control={form.control} name="weekdays" label={t('routine.weekdays')} />
      <RoutineItemsField form={form} />
    </FormScreen>
  )
}

function ExistingRoutineForm({ routineId }: { routineId: string }) {
  const { t } = useTranslation('gym')
  const query = useRoutineQuery(routineId)
  return (
    <QueryScreen title={t('routine.edit')} query={query}>{routine => <RoutineForm routine={routine} />}</QueryScreen>
  )
}

export function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>) {
  return route.params ? <ExistingRoutineForm routineId={route.params.routineId} /> : <RoutineForm />
}
