import { useTranslation } from 'react-i18next'
import { SwitchRow } from '@/components/ui/switch-row'
import { useSetStudiesHiddenMutation } from '@/hooks/queries/school'
import { useActiveStudySessionQuery } from '@/hooks/queries/study'
import { useDialogs } from '@/hooks/use-dialogs'
import { useSetting } from '@/hooks/use-settings'
import { resolveQueryData } from '@/lib/query-client'

export function HideStudiesRow() {
  const { t } = useTranslation('school')
  const { requestConfirmation } = useDialogs()
  const isStudiesHidden = useSetting('isStudiesHidden')
  const activeSessionQuery = useActiveStudySessionQuery()
  const setStudiesHiddenMutation = useSetStudiesHiddenMutation()

  async function handleChange(isHidden: boolean) {
    const activeSession = isHidden ? await resolveQueryData(activeSessionQuery) : null
    if (activeSession === undefined)
      return
    const confirmation = { title: t('hide.confirmTitle'), message: t('hide.confirmMessage'), confirmLabel: t('hide.confirm') }
    if (!activeSession || await requestConfirmation(confirmation))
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
