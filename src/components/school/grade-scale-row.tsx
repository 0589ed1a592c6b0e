import type { Term } from '@/domain/school/term'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { useGradeValueRangeQuery } from '@/hooks/queries/terms'
import { resolveQueryData } from '@/lib/query-client'
import { GradeScaleSheet } from './grade-scale-sheet'

export function GradeScaleRow({ term }: { term: Term }) {
  const { kind, min, max } = term.scale
  const { t } = useTranslation('school')
  const storedRangeQuery = useGradeValueRangeQuery(term.id)
  const [isEditing, setIsEditing] = useState(false)

  async function openSheet() {
    setIsEditing(await resolveQueryData(storedRangeQuery) !== undefined)
  }

  return (
    <Card isList>
      <ListRow
        title={t('scale.title')}
        value={kind === 'custom' ? t('scale.range', { min, max }) : t(`scale.kinds.${kind}`)}
        hasChevron
        onPress={openSheet}
      />
      {isEditing && storedRangeQuery.data !== undefined && (
        <GradeScaleSheet term={term} storedRange={storedRangeQuery.data} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  )
}
