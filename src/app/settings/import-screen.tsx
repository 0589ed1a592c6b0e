import type { ScreenProps } from '@/config/routes'
import type { ImportUnits } from '@/domain/gym/import/row-parser'
import type { PickedDocument } from '@/platform/documents'
import type { ImportPlan } from '@/services/gym/import-workouts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ImportPreview } from '@/components/settings/import-preview'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { useImportWorkoutsMutation, usePickDocumentMutation, usePlanImportMutation } from '@/hooks/queries/data-transfer'
import { useSetting } from '@/hooks/use-settings'
import { getErrorMessage, showToast } from '@/lib/toast'

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation('settings')
  const defaultUnits = { weightUnit: useSetting('weightUnit'), distanceUnit: useSetting('distanceUnit') }
  const pickDocumentMutation = usePickDocumentMutation()
  const planImportMutation = usePlanImportMutation()
  const importWorkoutsMutation = useImportWorkoutsMutation()
  const [plan, setPlan] = useState<ImportPlan | null>(null)
  const count = plan ? plan.workouts.length + plan.cardioSessions.length : 0
  const isBusy = planImportMutation.isPending || importWorkoutsMutation.isPending

  function previewDocument(document: PickedDocument, units: ImportUnits) {
    planImportMutation.mutate({ document, units }, { onSettled: nextPlan => setPlan(nextPlan ?? null) })
  }

  function chooseDocument() {
    pickDocumentMutation.mutate(undefined, { onSuccess: document => document && previewDocument(document, defaultUnits) })
  }

  function openHistory() {
    showToast(t('import.success', { count }))
    navigation.navigate(plan?.workouts.length ? 'WorkoutHistory' : 'Cardio')
    setPlan(null)
  }

  return (
    <Screen
      title={t('import.title')}
      isBusy={isBusy}
      footer={(
        <>
          {plan && (
            <Button
              label={t('import.action', { count })}
              isDisabled={count === 0}
              isLoading={isBusy}
              onPress={() => importWorkoutsMutation.mutate(plan, { onSuccess: openHistory })}
            />
          )}
          <Button
            label={t(plan ? 'import.chooseAnother' : 'import.choose')}
            variant={plan ? 'ghost' : 'primary'}
            isDisabled={isBusy}
            isLoading={isBusy && !plan}
            onPress={chooseDocument}
          />
        </>
      )}
    >
      {plan
        ? <ImportPreview plan={plan} onChangeUnits={units => previewDocument(plan.document, units)} />
        : <EmptyState icon="download-outline" title={t('import.subtitle')} message={t('import.message')} />}
      {planImportMutation.error && (
        <Notice icon="alert-circle-outline" tone="danger" message={getErrorMessage(planImportMutation.error)} />
      )}
    </Screen>
  )
}
