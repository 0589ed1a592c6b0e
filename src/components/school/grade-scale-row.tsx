import type { Term } from '@/domain/school/term'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { useGradeValueRangeQuery } from '@/hooks/queries/terms'
import { GradeScaleSheet } from './grade-scale-sheet'

export function GradeScaleRow({ term }: { term: Term }) {
  const { kind, min, max } = term.scale
  const { t } = useTranslation('school')
  const { data: storedRange } = useGradeValueRangeQuery(term.id)
  const [isEditing, setIsEditing] = useState(false)

  return (
    <Card isList>
      <ListRow
        title={t('scale.title')}
        value={kind === 'custom' ? t('scale.range', { min, max }) : t(`scale.kinds.${kind}`)}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && storedRange !== undefined && (
        <GradeScaleSheet term={term} storedRange={storedRange} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  )
}
