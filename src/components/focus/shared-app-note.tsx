import type { AppGroupOverview } from '@/domain/focus/app-group'
import { useTranslation } from 'react-i18next'
import { Text } from '@/components/ui/text'

/** Accompanies a total over `groups`. Use is measured per group, so an app that two groups share counts twice. */
export function SharedAppNote({ groups }: { groups: readonly AppGroupOverview[] }) {
  const { t } = useTranslation('focus')
  const appTokens = groups.flatMap(group => group.restriction.appTokens)
  const hasSharedApp = new Set(appTokens).size < appTokens.length
  return hasSharedApp && <Text variant="caption" color="textSecondary">{t('usage.sharedAppNote')}</Text>
}
