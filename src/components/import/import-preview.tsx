import type { PreviewProps } from './import-questions'
import { omit } from 'es-toolkit/object/omit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ExerciseBrowser } from '@/components/gym/exercise/exercise-browser'
import { ExerciseRow } from '@/components/gym/exercise/exercise-row'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { SectionHeader } from '@/components/ui/section-header'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { useDialogs } from '@/hooks/use-dialogs'
import { MoodQuestions, RestoreOffer, TimetableOffer, UnitQuestions } from './import-questions'
import { MatchRow } from './match-row'
import { PlanSummary } from './plan-summary'

export function ImportPreview(props: PreviewProps) {
  const { plan, choices: { exerciseIds = {} }, onChange } = props
  const { t } = useTranslation('import')
  const { showMenu } = useDialogs()
  const [pickerSourceName, setPickerSourceName] = useState<string | null>(null)
  const matches = plan.exerciseMatches ?? []

  function chooseExercise(name: string, exerciseId: string | null) {
    setPickerSourceName(null)
    onChange({ exerciseIds: { ...exerciseIds, [name]: exerciseId } })
  }

  function showMatchMenu(name: string) {
    const resetChoice = () => onChange({ exerciseIds: omit(exerciseIds, [name]) })
    showMenu({
      title: name,
      actions: [
        { label: t('matches.choose'), icon: 'search-outline', onPress: () => setPickerSourceName(name) },
        { label: t('matches.custom'), icon: 'add-circle-outline', onPress: () => chooseExercise(name, null) },
        Object.hasOwn(exerciseIds, name) && { label: t('matches.reset'), icon: 'refresh-outline', onPress: resetChoice },
      ],
    })
  }

  const header = (
    <>
      <Column>
        <SectionHeader title={t(`sources.${plan.file.source}`)} />
        <Text variant="small" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">{plan.fileName}</Text>
      </Column>
      <RestoreOffer {...props} />
      <UnitQuestions {...props} />
      <MoodQuestions {...props} />
      <TimetableOffer {...props} />
      <PlanSummary plan={plan} />
      {matches.length > 0 && (
        <Column>
          <SectionHeader title={t('matches.title')} />
          <Text variant="small" color="textSecondary">{t('matches.hint')}</Text>
        </Column>
      )}
    </>
  )
  return (
    <>
      <List
        query={{ data: matches, error: null }}
        header={header}
        gap={SPACING.sm}
        renderItem={match => <MatchRow match={match} onPress={() => showMatchMenu(match.name)} />}
        emptyState={<></>}
      />
      {pickerSourceName !== null && (
        <Sheet title={pickerSourceName} isFullHeight onClose={() => setPickerSourceName(null)}>
          <ExerciseBrowser
            renderExercise={exercise => (
              <ExerciseRow exercise={exercise} onPress={() => chooseExercise(pickerSourceName, exercise.id)} />
            )}
          />
        </Sheet>
      )}
    </>
  )
}
