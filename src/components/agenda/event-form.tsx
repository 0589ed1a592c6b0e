import type { EditScope, EventOccurrence, EventValues } from '@/domain/agenda/event'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SwitchField } from '@/components/form/choice-fields'
import { DateField, TimeField } from '@/components/form/date-fields'
import { FormScreen } from '@/components/form/form-screen'
import { SwatchField } from '@/components/form/swatch-field'
import { TextField } from '@/components/form/text-field'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { EDIT_SCOPES } from '@/domain/agenda/event'
import { addDaysToDate } from '@/domain/date'
import { useEventActions } from '@/hooks/agenda/use-event-actions'
import { useEventForm } from '@/hooks/agenda/use-event-form'
import { FrequencyField } from './frequency-field'
import { ReminderLeadField } from './reminder-lead-field'

export function EventForm({ defaultValues, occurrence }: { defaultValues: EventValues, occurrence?: EventOccurrence }) {
  const { t } = useTranslation('agenda')
  const { saveEvent, requestDeletion } = useEventActions(occurrence)
  const isSeries = defaultValues.frequency !== null
  const [scope, setScope] = useState<EditScope>(isSeries ? 'occurrence' : 'series')
  const form = useEventForm(defaultValues, scope)
  const { control } = form
  const [isAllDay, frequency, startDate] = useWatch({ control, name: ['isAllDay', 'frequency', 'startDate'] })

  return (
    <FormScreen
      title={t(occurrence ? 'event' : 'new')}
      form={form}
      onSubmit={values => saveEvent(values, scope)}
      onDelete={requestDeletion}
    >
      {isSeries && (
        <SegmentedControl
          label={t('form.scope')}
          options={EDIT_SCOPES.map(value => ({ value, label: t(`scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
      <Card>
        <TextField control={control} name="title" label={t('form.title')} placeholder={t('form.titleExample')} />
        <Column gap="xs">
          <SwitchField control={control} name="isAllDay" label={t('allDay')} />
          <DateField control={control} name="startDate" label={t('form.startDate')} />
          {!isAllDay && <TimeField control={control} name="startMinute" label={t('form.startTime')} />}
          <DateField control={control} name="endDate" label={t('form.endDate')} />
          {!isAllDay && <TimeField control={control} name="endMinute" label={t('form.endTime')} />}
        </Column>
      </Card>
      <Card>
        {scope === 'series' && <FrequencyField control={control} name="frequency" />}
        {scope === 'series' && frequency !== null && (
          <DateField control={control} name="untilDate" label={t('form.untilDate')} initialValue={addDaysToDate(startDate, 90)} />
        )}
        <ReminderLeadField control={control} name="reminderLeadMin" isAllDay={isAllDay} />
      </Card>
      <Card>
        <SwatchField control={control} name="color" label={t('form.color')} />
        <TextField control={control} name="note" label={t('form.note')} multiline />
      </Card>
    </FormScreen>
  )
}
