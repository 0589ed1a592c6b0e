import type { ScreenProps } from '@/config/routes'
import type { Trip } from '@/domain/trips/trip'
import type { TripFormValues } from '@/domain/trips/trip-form'
import { zodResolver } from '@hookform/resolvers/zod'
import { compact } from 'es-toolkit/array/compact'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DateField } from '@/components/form/date-fields'
import { FormScreen } from '@/components/form/form-screen'
import { TextField } from '@/components/form/text-field'
import { CountriesField, MemberNamesField } from '@/components/trips/trip-fields'
import { Card } from '@/components/ui/card'
import { QueryScreen } from '@/components/ui/query-state'
import { toTripDetails } from '@/domain/trips/trip'
import { createTripSchema } from '@/domain/trips/trip-form'
import { useCreateTripMutation, useSaveTripDetailsMutation, useTripQuery } from '@/hooks/queries/trips'
import { useTodayDate } from '@/hooks/use-clock'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useGeneratedId } from '@/hooks/use-generated-id'

const NEW_TRIP_VALUES: TripFormValues = {
  name: '',
  startDate: null,
  endDate: null,
  countryCodes: [],
  members: [{ name: '' }, { name: '' }],
}

function TripForm({ trip }: { trip?: Trip }) {
  const { t } = useTranslation('trips')
  const todayDate = useTodayDate()
  const newTripId = useGeneratedId()
  const createTripMutation = useCreateTripMutation()
  const saveTripDetailsMutation = useSaveTripDetailsMutation()
  const [original] = useState(trip && toTripDetails(trip))
  const form = useForm({
    resolver: zodResolver(createTripSchema(useFieldSchemas())),
    defaultValues: original ? { ...original, members: [] } : NEW_TRIP_VALUES,
  })
  const startDate = useWatch({ control: form.control, name: 'startDate' })

  async function saveTrip({ members, ...details }: TripFormValues) {
    const memberNames = compact(members.map(member => member.name))
    if (!trip)
      await createTripMutation.mutateAsync({ tripId: newTripId, details, memberNames, ownName: members[0]?.name })
    else
      await saveTripDetailsMutation.mutateAsync({ tripId: trip.id, details, original })
  }

  return (
    <FormScreen
      title={t(trip ? 'trip.edit' : 'trip.new')}
      form={form}
      savedTarget={trip ? undefined : { name: 'Trip', params: { tripId: newTripId } }}
      onSubmit={saveTrip}
    >
      <Card>
        <TextField control={form.control} name="name" label={t('trip.name')} placeholder={t('trip.nameExample')} />
        <DateField control={form.control} name="startDate" label={t('trip.startDate')} initialValue={todayDate} />
        <DateField control={form.control} name="endDate" label={t('trip.endDate')} initialValue={startDate ?? todayDate} />
        <CountriesField control={form.control} />
      </Card>
      {!trip && <MemberNamesField control={form.control} />}
    </FormScreen>
  )
}

function ExistingTripForm({ tripId }: { tripId: string }) {
  const { t } = useTranslation('trips')
  const query = useTripQuery(tripId)
  return <QueryScreen title={t('trip.edit')} query={query}>{trip => <TripForm trip={trip} />}</QueryScreen>
}

export function TripEditorScreen({ route }: ScreenProps<'TripEditor'>) {
  return route.params ? <ExistingTripForm tripId={route.params.tripId} /> : <TripForm />
}
