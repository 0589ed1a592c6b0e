import type { PropsWithChildren, ReactNode } from 'react'
import type { QueryResult } from '@/components/ui/query-state'
import type { IconName } from '@/config/icon-name'
import type { RouteTarget } from '@/config/routes'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AnimatedRows } from '@/components/ui/animated-rows'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { QueryState } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { AREA_LINKS } from '@/config/area-links'
import { MIN_TOUCH_SIZE, SPACING } from '@/config/tokens'
import { useOpenTarget } from '@/hooks/use-app-navigation'

const LINK_BY_CARD = {
  today: { ...AREA_LINKS.agenda, icon: 'sunny-outline' },
  streaks: { ...AREA_LINKS.habits, icon: 'flame-outline' },
  habits: AREA_LINKS.habits,
  exam: AREA_LINKS.school,
  lastWorkout: AREA_LINKS.gym,
  screenTime: AREA_LINKS.focus,
  metrics: { icon: 'stats-chart-outline', target: { name: 'Review' } },
  agenda: AREA_LINKS.agenda,
  goals: AREA_LINKS.goals,
  bodyMap: { icon: 'body-outline', target: { name: 'BodyMap' } },
  mood: AREA_LINKS.journal,
  shopping: AREA_LINKS.shopping,
} satisfies Record<string, { icon: IconName, target: RouteTarget }>

interface DashboardCardProps extends PropsWithChildren {
  type: keyof typeof LINK_BY_CARD
  /** Replaces the screen that the header of `type` opens. */
  target?: RouteTarget
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: SPACING.sm },
  header: { minHeight: MIN_TOUCH_SIZE },
})

/** A card whose header opens its area. */
export function DashboardCard({ type, target, children }: DashboardCardProps) {
  const { t } = useTranslation('dashboard')
  const openTarget = useOpenTarget()
  const link = LINK_BY_CARD[type]
  const title = t(`dashboardCards.${type}`)
  return (
    <Card style={styles.card}>
      <Touchable aria-label={title} onPress={() => openTarget(target ?? link.target)}>
        <Row style={styles.header}>
          <Icon name={link.icon} size={20} color="accent" />
          <Text role="heading" variant="subheading" isFlexible>{title}</Text>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Row>
      </Touchable>
      {children}
    </Card>
  )
}

export function CardMessage({ children }: PropsWithChildren) {
  return <Text variant="small" color="textSecondary">{children}</Text>
}

interface CardRowsProps<Item> {
  query: QueryResult<readonly Item[]>
  maxCount: number
  emptyMessage: string
  renderItem: (item: Item) => ReactNode
}

/** The first rows of a list, and how many more its area has. */
export function CardRows<Item extends { id: string }>({ query, maxCount, emptyMessage, renderItem }: CardRowsProps<Item>) {
  const { t } = useTranslation('dashboard')
  return (
    <QueryState query={query}>
      {items => (
        <AnimatedRows gap="sm">
          {items.length === 0 && <CardMessage>{emptyMessage}</CardMessage>}
          {items.slice(0, maxCount).map(item => <Fragment key={item.id}>{renderItem(item)}</Fragment>)}
          {items.length > maxCount && <CardMessage>{t('moreCount', { count: items.length - maxCount })}</CardMessage>}
        </AnimatedRows>
      )}
    </QueryState>
  )
}
