import type { TermOverview } from '@/domain/school/term'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/ui/chip'
import { SubjectSheet } from './subject-sheet'

export function NewSubjectChip({ term, onCreated }: { term: TermOverview, onCreated: (subjectId: string) => void }) {
  const { t } = useTranslation('school')
  const [isCreating, setIsCreating] = useState(false)

  return (
    <>
      <Chip icon="add" label={t('subject.new')} onPress={() => setIsCreating(true)} />
      {isCreating && <SubjectSheet term={term} onSaved={onCreated} onClose={() => setIsCreating(false)} />}
    </>
  )
}
