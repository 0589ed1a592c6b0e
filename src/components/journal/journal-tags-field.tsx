import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from '@/components/form/field'
import { xor } from 'es-toolkit/array/xor'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FieldLayout } from '@/components/form/field'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { useJournalTagsQuery } from '@/hooks/queries/journal'
import { JournalTagSheet } from './journal-tag-sheet'

/** The field's value is an array of tag IDs. A tag that is created here is selected. */
export function JournalTagsField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation('journal')
  const { field } = useController(props)
  const { data: tags = [] } = useJournalTagsQuery()
  const [isCreating, setIsCreating] = useState(false)
  const selectedIds: string[] = field.value
  const toggleTag = (tagId: string) => field.onChange(xor(selectedIds, [tagId]))

  return (
    <FieldLayout label={props.label} isStacked>
      <ChipGroup>
        {tags.map(({ id, name }) => (
          <Chip key={id} role="checkbox" label={name} isSelected={selectedIds.includes(id)} onPress={() => toggleTag(id)} />
        ))}
        <Chip icon="add" label={t('tags.new')} onPress={() => setIsCreating(true)} />
      </ChipGroup>
      {isCreating && <JournalTagSheet onSaved={toggleTag} onClose={() => setIsCreating(false)} />}
    </FieldLayout>
  )
}
