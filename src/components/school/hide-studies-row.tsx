import { useTranslation } from 'react-i18next'
import { SwitchRow } from '@/components/ui/switch-row'
import { useSetStudiesHiddenMutation } from '@/hooks/queries/school'
import { useActiveStudySessionQuery } from '@/hooks/queries/study'
import { useDialogs } from '@/hooks/use-dialogs'
import { useSetting } from '@/hooks/use-settings'

export function HideStudiesRow() {
  const { t } = useTranslation('school')
  const { requestConfirmation } = useDialogs()
  const isStudiesHidden = useSetting('isStudiesHidden')
  const { data: activeSession } = useActiveStudySessionQuery()
  const setStudiesHiddenMutation = useSetStudiesHiddenMutation()

  async function handleChange(isHidden: boolean) {
    const confirmation = { title: t('hide.confirmTitle'), message: t('hide.confirmMessage'), confirmLabel: t('hide.confirm') }
    if (!isHidden || !activeSession || await requestConfirmation(confirmation))
      setStudiesHiddenMutation.mutate(isHidden)
  }

  return (
    <SwitchRow
      label={t('hide.label')}
      description={t('hide.description')}
      value={isStudiesHidden}
      onChange={isHidden => void handleChange(isHidden)}
    />
  )
}
