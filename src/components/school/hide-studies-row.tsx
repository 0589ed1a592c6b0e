import { useTranslation } from 'react-i18next'
import { SwitchRow } from '@/components/ui/switch-row'
import { useServiceMutation } from '@/hooks/queries/base'
import { useActiveStudySessionQuery } from '@/hooks/queries/study'
import { useDialogs } from '@/hooks/use-dialogs'
import { useSetting } from '@/hooks/use-settings'
import { setStudiesHidden } from '@/services/school/hide-studies'

export function HideStudiesRow() {
  const { t } = useTranslation('school')
  const { requestConfirmation } = useDialogs()
  const isStudiesHidden = useSetting('isStudiesHidden')
  const { data: activeSession } = useActiveStudySessionQuery()
  const update = useServiceMutation(setStudiesHidden, [])

  async function handleChange(isHidden: boolean) {
    const confirmation = { title: t('hide.confirmTitle'), message: t('hide.confirmMessage'), confirmLabel: t('hide.confirm') }
    if (!isHidden || !activeSession || await requestConfirmation(confirmation))
      update.mutate(isHidden)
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
