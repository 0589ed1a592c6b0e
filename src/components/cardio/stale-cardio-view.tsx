import type { CardioSession } from '@/domain/cardio/cardio-session'
import { zodResolver } from '@hookform/resolvers/zod'
import { noop } from 'es-toolkit/function/noop'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SubmitButton } from '@/components/form/submit-button'
import { NumberField } from '@/components/form/text-field'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { computeActiveSec, computeTotals, getLastSegment } from '@/domain/cardio/cardio-session'
import { MS_PER_SECOND } from '@/domain/date'
import { useFinishCardioMutation } from '@/hooks/queries/cardio'
import { useClockValue } from '@/hooks/use-clock'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useFormatters } from '@/hooks/use-formatters'
import { DiscardCardioButton } from './discard-cardio-button'

/** Prompts to finish a stale timer. The duration of one that is still running must be entered. */
export function StaleCardioView({ session, onContinue }: { session: CardioSession, onContinue: () => void }) {
  const { t } = useTranslation(['cardio', 'gym'])
  const { formatDuration } = useFormatters()
  const { requiredNumber } = useFieldSchemas()
  const finishCardioMutation = useFinishCardioMutation()
  const { id: sessionId, resumedAt } = session
  const isRunning = resumedAt !== null
  const storedSec = computeTotals(session.segments).durationSec
  const minDurationMin = Math.max(1, Math.ceil(storedSec / 60))
  const maxDurationMin = useClockValue(now => Math.max(1, Math.ceil(computeActiveSec(session, now) / 60)))
  const schema = z.object({ durationMin: requiredNumber({ min: minDurationMin, max: maxDurationMin, isInteger: true }) })
  const form = useForm({ resolver: zodResolver(schema), values: { durationMin: isRunning ? '' : String(minDurationMin) } })

  function finishCardio({ durationMin }: z.output<typeof schema>) {
    const occurredAt = isRunning ? resumedAt + Math.round((durationMin * 60 - storedSec) * MS_PER_SECOND) : undefined
    return finishCardioMutation.mutateAsync({ sessionId, occurredAt })
  }

  return (
    <Screen
      title={t(`types.${getLastSegment(session).type}`)}
      footer={<SubmitButton form={form} submitLabel={t('gym:finish.confirm')} onSubmit={finishCardio} onSaved={noop} />}
    >
      <EmptyState
        icon="time-outline"
        title={t('gym:finish.staleTitle')}
        message={isRunning ? t('stale.running') : t('stale.paused', { duration: formatDuration(storedSec) })}
      />
      {isRunning && (
        <>
          <Card>
            <NumberField control={form.control} name="durationMin" label={t('stale.minutes')} isInteger />
          </Card>
          <Button label={t('stale.continue')} variant="secondary" onPress={onContinue} />
        </>
      )}
      <DiscardCardioButton sessionId={sessionId} />
    </Screen>
  )
}
