import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'

interface ResponseButtonsProps {
  /** Names the request or invitation for screen readers. */
  name: string
  isDisabled: boolean
  onDecline: () => void
  onAccept: () => void
}

export function ResponseButtons({ name, isDisabled, onDecline, onAccept }: ResponseButtonsProps) {
  const { t } = useTranslation('friends')
  const getButtonProps = (label: string) => ({ label, accessibilityLabel: `${label}: ${name}`, isDisabled })
  return (
    <Row isWrapping>
      <Button {...getButtonProps(t('request.decline'))} variant="secondary" isCompact isFlexible onPress={onDecline} />
      <Button {...getButtonProps(t('request.accept'))} isCompact isFlexible onPress={onAccept} />
    </Row>
  )
}
