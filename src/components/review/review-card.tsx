import type { PropsWithChildren } from 'react'
import type { IconName } from '@/config/icon-name'
import type { Review } from '@/services/review/load-review'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'

export interface ReviewSectionProps {
  review: Review
}

interface ReviewCardProps extends PropsWithChildren {
  icon: IconName
  title: string
  /** Replaces `children` unless it is false. */
  emptyMessage: string | false
}

export function ReviewCard({ icon, title, emptyMessage, children }: ReviewCardProps) {
  return (
    <Card>
      <Row>
        <Icon name={icon} size={20} color="accent" />
        <Text role="heading" variant="subheading" isFlexible>{title}</Text>
      </Row>
      {emptyMessage === false ? children : <Text variant="small" color="textSecondary">{emptyMessage}</Text>}
    </Card>
  )
}
