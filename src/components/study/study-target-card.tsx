import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField } from '@/components/form/text-field'
import { Card } from '@/components/ui/card'
import { LabelledBar } from '@/components/ui/labelled-bar'
import { ListRow } from '@/components/ui/list-row'
import { QueryFallback } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { STUDY_TARGET_RULE } from '@/domain/settings/settings'
import { useTodayFocusSecQuery } from '@/hooks/queries/study'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting, useUpdateSettings } from '@/hooks/use-settings'
import { useTheme } from '@/hooks/use-theme'

function StudyTargetSheet({ targetMin, onClose }: { targetMin: number | null, onClose: () => void }) {
  const { t } = useTranslation('study')
  const { optionalNumber, formatNumberInput } = useFieldSchemas()
  const updateSettings = useUpdateSettings()
  const form = useForm({
    resolver: zodResolver(z.object({ studyTargetMin: optionalNumber(STUDY_TARGET_RULE) })),
    defaultValues: { studyTargetMin: formatNumberInput(targetMin) },
  })

  return (
    <FormSheet title={t('target.title')} form={form} onSubmit={updateSettings} onClose={onClose}>
      <NumberField control={form.control} name="studyTargetMin" label={t('target.minutes')} isInteger autoFocus />
      <Text variant="small" color="textSecondary">{t('target.hint')}</Text>
    </FormSheet>
  )
}

function TargetProgressCard({ targetSec, onPress }: { targetSec: number, onPress: () => void }) {
  const { t } = useTranslation('study')
  const { colors } = useTheme()
  const { formatDuration } = useFormatters()
  const query = useTodayFocusSecQuery()
  if (query.data === undefined)
    return <QueryFallback query={query} />
  // Rounding up would show the target's own duration before it is met.
  const focusSec = query.data - query.data % 60
  const isMet = focusSec >= targetSec

  return (
    <Card onPress={onPress}>
      <LabelledBar
        label={t(isMet ? 'target.met' : 'target.today')}
        value={t('timer.ofPlan', { duration: formatDuration(focusSec), plannedDuration: formatDuration(targetSec) })}
        fraction={focusSec / targetSec}
        color={isMet ? colors.success : colors.accent}
      />
    </Card>
  )
}

export function StudyTargetCard() {
  const { t } = useTranslation('study')
  const targetMin = useSetting('studyTargetMin')
  const [isEditing, setIsEditing] = useState(false)
  const editTarget = () => setIsEditing(true)

  return (
    <>
      {targetMin === null
        ? <Card isList><ListRow icon="flag-outline" title={t('target.set')} hasChevron onPress={editTarget} /></Card>
        : <TargetProgressCard targetSec={targetMin * 60} onPress={editTarget} />}
      {isEditing && <StudyTargetSheet targetMin={targetMin} onClose={() => setIsEditing(false)} />}
    </>
  )
}
