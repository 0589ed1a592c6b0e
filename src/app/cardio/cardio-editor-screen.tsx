import type { ScreenProps } from '@/config/routes'
import type { CardioSegment, CardioSession } from '@/domain/cardio/cardio-session'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SegmentsField } from '@/components/cardio/segments-field'
import { DateTimeField } from '@/components/form/date-fields'
import { FormScreen } from '@/components/form/form-screen'
import { TextField } from '@/components/form/text-field'
import { Card } from '@/components/ui/card'
import { QueryScreen } from '@/components/ui/query-state'
import { toEditedSession, toNewSession } from '@/domain/cardio/cardio-form'
import { useCardioForms } from '@/hooks/cardio/use-cardio-forms'
import { useCardioSessionQuery, useSaveCardioMutation } from '@/hooks/queries/cardio'
import { useTodayDate } from '@/hooks/use-clock'
import { useServices } from '@/hooks/use-services'

const EMPTY_SEGMENT: CardioSegment = { type: 'running', durationSec: 0, distanceM: null }

function CardioForm({ session }: { session?: CardioSession }) {
  const { t } = useTranslation('cardio')
  const { clock, generateId } = useServices()
  const { sessionSchema, toSegmentValues } = useCardioForms()
  const todayDate = useTodayDate()
  const saveCardioMutation = useSaveCardioMutation()
  const [openedAt] = useState(clock.getNow)
  const form = useForm({
    resolver: zodResolver(sessionSchema),
    defaultValues: {
      anchorAt: session?.startedAt ?? openedAt,
      segments: (session?.segments ?? [EMPTY_SEGMENT]).map(toSegmentValues),
      note: session?.note ?? '',
    },
  })
  const { control } = form

  return (
    <FormScreen
      title={t(session ? 'editor.editTitle' : 'log')}
      form={form}
      onSubmit={values =>
        saveCardioMutation.mutateAsync(session ? toEditedSession(session, values) : toNewSession(generateId(), values))}
    >
      <SegmentsField control={control} emptySegment={toSegmentValues(EMPTY_SEGMENT)} />
      <Card>
        <DateTimeField control={control} name="anchorAt" label={t(session ? 'editor.start' : 'editor.end')} maxDate={todayDate} />
        <TextField control={control} name="note" label={t('editor.note')} multiline />
      </Card>
    </FormScreen>
  )
}

function ExistingCardioForm({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('cardio')
  const query = useCardioSessionQuery(sessionId)
  return <QueryScreen title={t('editor.editTitle')} query={query}>{session => <CardioForm session={session} />}</QueryScreen>
}

export function CardioEditorScreen({ route }: ScreenProps<'CardioEditor'>) {
  return route.params ? <ExistingCardioForm sessionId={route.params.sessionId} /> : <CardioForm />
}
