import type { PickedDocument } from '@/platform/documents'
import type { ImportPlan } from '@/services/import/import-file'
import type { ImportChoices } from '@/services/import/import-plan'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ImportHistory } from '@/components/import/import-history'
import { ImportPreview } from '@/components/import/import-preview'
import { Button, IconButton } from '@/components/ui/button'
import { Column } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { usePickDocumentMutation } from '@/hooks/queries/data-transfer'
import { useApplyImportMutation, usePlanImportMutation, useRevisePlanMutation } from '@/hooks/queries/imports'
import { useDiscardConfirmation } from '@/hooks/use-confirmations'

function hasManualMappings(plan: ImportPlan | null): boolean {
  return Boolean(plan?.choices.exerciseIds ?? plan?.choices.moods)
}

export function ImportScreen() {
  const { t } = useTranslation('import')
  const [plan, setPlan] = useState<ImportPlan | null>(null)
  // Ahead of `plan.choices` while the plan is being revised.
  const [choices, setChoices] = useState<ImportChoices>({})
  const [fraction, setFraction] = useState(0)
  const pickDocumentMutation = usePickDocumentMutation()
  const planImportMutation = usePlanImportMutation(setFraction)
  const revisePlanMutation = useRevisePlanMutation()
  const applyImportMutation = useApplyImportMutation(setFraction)
  const isBusy = planImportMutation.isPending || applyImportMutation.isPending
  const isPlanPending = isBusy || revisePlanMutation.isPending
  const appliedPlan = applyImportMutation.isSuccess ? applyImportMutation.variables : null

  useDiscardConfirmation(!isBusy && hasManualMappings(plan))

  function previewDocument(document: PickedDocument) {
    setPlan(null)
    setChoices({})
    applyImportMutation.reset()
    planImportMutation.mutate(document, { onSuccess: setPlan })
  }

  const pickDocument = () =>
    pickDocumentMutation.mutate(undefined, { onSuccess: document => document && previewDocument(document) })

  function changeChoices(currentPlan: ImportPlan, changes: ImportChoices) {
    setChoices({ ...choices, ...changes })
    revisePlanMutation.mutate(
      { ...currentPlan, choices: { ...choices, ...changes } },
      { onSuccess: setPlan, onError: () => setChoices(currentPlan.choices) },
    )
  }

  function startImport(currentPlan: ImportPlan) {
    setFraction(0)
    applyImportMutation.mutate(currentPlan, { onSuccess: () => setPlan(null) })
  }

  const footer = (
    <Column gap="sm">
      {isBusy && <ProgressBar label={t('progress')} fraction={fraction} />}
      {plan?.hasOpenQuestions && <Text variant="small" color="textSecondary" isCentered>{t('openQuestions')}</Text>}
      {plan && (
        <Button
          label={t(plan.isEmpty ? 'nothingNew' : 'action')}
          isDisabled={plan.isEmpty || plan.hasOpenQuestions}
          isLoading={isPlanPending}
          onPress={() => startImport(plan)}
        />
      )}
      {!plan && <Button label={t('choose')} isLoading={isPlanPending} onPress={pickDocument} />}
    </Column>
  )
  const actions = plan && (
    <IconButton icon="folder-open-outline" label={t('chooseAnother')} isDisabled={isPlanPending} onPress={pickDocument} />
  )

  return (
    <Screen title={t('title')} isScrollable={false} isBusy={isBusy} actions={actions} footer={footer}>
      {plan
        ? <ImportPreview plan={plan} choices={choices} onChange={changes => !isBusy && changeChoices(plan, changes)} />
        : <ImportHistory fileError={planImportMutation.error} appliedPlan={appliedPlan} />}
    </Screen>
  )
}
