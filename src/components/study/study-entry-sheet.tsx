import type { StudySession } from '@/domain/study/study-session'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DateTimeField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField } from '@/components/form/text-field'
import { SubjectField } from '@/components/school/subject-field'
import { createManualSession, createStudyEntrySchema, getRoundedFocusMin } from '@/domain/study/study-entry'
import { useSaveEndedSessionMutation } from '@/hooks/queries/study'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'

/** Corrects `storedSession`, or enters a session that was not timed. */
export function StudyEntrySheet({ storedSession, onClose }: { storedSession?: StudySession, onClose: () => void }) {
  const { t } = useTranslation('study')
  const { clock, generateId } = useServices()
  const saveEndedSessionMutation = useSaveEndedSessionMutation()
  const [session] = useState(() => storedSession ?? createManualSession(generateId(), clock.getNow()))
  const form = useForm({
    resolver: zodResolver(createStudyEntrySchema(useFieldSchemas(), session, clock.getNow)),
    defaultValues: {
      subjectId: session.subjectId,
      startedAt: session.startedAt,
      durationMin: String(getRoundedFocusMin(session)),
    },
  })

  return (
    <FormSheet
      title={t(storedSession ? 'entry.edit' : 'entry.new')}
      form={form}
      onSubmit={editedSession => saveEndedSessionMutation.mutateAsync(editedSession)}
      onClose={onClose}
    >
      <SubjectField control={form.control} name="subjectId" isOptional />
      <DateTimeField control={form.control} name="startedAt" label={t('entry.start')} />
      <NumberField control={form.control} name="durationMin" label={t('plan.focusMin')} isInteger />
    </FormSheet>
  )
}
