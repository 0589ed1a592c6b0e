import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'

export function SupersetLabel({ letter }: { letter: string | null }) {
  const { t } = useTranslation('gym')
  return letter !== null && (
    <Row gap="xs">
      <Icon name="link" size={14} color="streak" />
      <Text variant="caption" color="streak">{t('superset.label', { letter })}</Text>
    </Row>
  )
}
