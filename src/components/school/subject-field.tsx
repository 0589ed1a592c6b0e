import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from '@/components/form/field'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FieldLayout } from '@/components/form/field'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { QueryState } from '@/components/ui/query-state'
import { useSubjectsQuery } from '@/hooks/queries/school'
import { useTermQuery } from '@/hooks/queries/terms'
import { NewSubjectChip } from './new-subject-chip'

interface SubjectFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps<Values, Output>, 'label'> {
  /** The term whose subjects are offered. By default, the one that is selected in School. */
  termId?: string
  isOptional?: boolean
}

/** The field's value is a subject ID or null. A missing subject can be created in place. */
export function SubjectField<Values extends FieldValues, Output>(
  { control, name, termId, isOptional }: SubjectFieldProps<Values, Output>,
) {
  const { t } = useTranslation('school')
  const { field: { value, onChange }, fieldState } = useController({ control, name })
  const { data: term, error: termError } = useTermQuery(termId)
  const subjectsQuery = useSubjectsQuery()
  const subjects = term && subjectsQuery.data?.filter(subject => subject.termId === term.id || subject.id === value)
  const choices = subjects && isOptional ? [{ id: null, name: t('subject.none') }, ...subjects] : subjects

  return (
    <FieldLayout label={t('subject.label')} errorMessage={fieldState.error?.message} isStacked>
      <QueryState query={{ data: choices, error: termError ?? subjectsQuery.error }}>
        {loadedChoices => (
          <ChipGroup>
            {loadedChoices.map(choice => (
              <Chip
                key={choice.id}
                role="radio"
                label={choice.name}
                isSelected={choice.id === value}
                onPress={() => onChange(choice.id)}
              />
            ))}
            {term && <NewSubjectChip term={term} onCreated={onChange} />}
          </ChipGroup>
        )}
      </QueryState>
    </FieldLayout>
  )
}
