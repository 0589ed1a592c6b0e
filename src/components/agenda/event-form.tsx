import type { EventOccurrence, EventValues } from '@/domain/agenda/event'
import { FormProvider, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SwitchField } from '@/components/form/choice-fields'
import { DateField, TimeField } from '@/components/form/date-fields'
import { FieldLayout } from '@/components/form/field'
import { FormScreen } from '@/components/form/form-screen'
import { SwatchField } from '@/components/form/swatch-field'
import { TextField } from '@/components/form/text-field'
import { Card } from '@/components/ui/card'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { Column } from '@/components/ui/layout'
import { EDIT_SCOPES } from '@/domain/agenda/series-edit'
import { useEventActions } from '@/hooks/agenda/use-event-actions'
import { useEventForm } from '@/hooks/agenda/use-event-form'
import { ReminderLeadField } from './reminder-lead-field'
import { RepeatFields } from './repeat-fields'

export function EventForm({ defaultValues, occurrence }: { defaultValues: EventValues, occurrence?: EventOccurrence }) {
  const { t } = useTranslation('agenda')
  const { confirmSave, saveEvent, requestDeletion } = useEventActions(occurrence)
  const isSeries = defaultValues.frequency !== null
  const isFirstOccurrence = occurrence?.date === occurrence?.event.startDate
  const { form, scope, changeScope } = useEventForm(defaultValues, occurrence)
  const { control } = form
  const [isAllDay, startDate] = useWatch({ control, name: ['isAllDay', 'startDate'] })

  return (
    <FormScreen
      title={t(occurrence ? 'event' : 'new')}
      form={form}
      confirmSubmit={values => confirmSave(values, scope)}
      onSubmit={values => saveEvent(values, scope)}
      onDelete={requestDeletion}
    >
      {isSeries && (
        <FieldLayout label={t('form.scope')} isStacked>
          <ChipGroup>
            {EDIT_SCOPES.filter(value => value !== 'following' || !isFirstOccurrence).map(value => (
              <Chip
                key={value}
                role="radio"
                label={t(`scopes.${value}`)}
                isSelected={value === scope}
                onPress={() => changeScope(value)}
              />
            ))}
          </ChipGroup>
        </FieldLayout>
      )}
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.titleExample')}
          autoFocus={!occurrence}
        />
        <Column gap="xs">
          <SwitchField control={control} name="isAllDay" label={t('allDay')} />
          <DateField control={control} name="startDate" label={t('form.startDate')} />
          {!isAllDay && <TimeField control={control} name="startMinute" label={t('form.startTime')} />}
          <DateField control={control} name="endDate" label={t('form.endDate')} />
          {!isAllDay && <TimeField control={control} name="endMinute" label={t('form.endTime')} />}
        </Column>
      </Card>
      <Card>
        {scope !== 'occurrence' && <FormProvider {...form}><RepeatFields startDate={startDate} /></FormProvider>}
        <ReminderLeadField control={control} name="reminderLeadMin" isAllDay={isAllDay} />
      </Card>
      <Card>
        <TextField control={control} name="location" label={t('form.location')} />
        <SwatchField control={control} name="color" label={t('form.color')} />
        <TextField control={control} name="note" label={t('form.note')} multiline />
      </Card>
    </FormScreen>
  )
}
