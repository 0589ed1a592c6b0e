import type { PropsWithChildren } from 'react'
import type { AppGroupOverview } from '@/domain/focus/app-group'
import { Column, Row } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useFocusFormatters } from '@/hooks/focus/use-focus-formatters'
import { useGroupStatus } from '@/hooks/focus/use-group-status'
import { useTheme } from '@/hooks/use-theme'

/** Today's use against the group's limit, and the group's status. `children` is a heading above it. */
export function TodayUse({ group, children }: PropsWithChildren<{ group: AppGroupOverview }>) {
  const { colors } = useTheme()
  const usageText = useFocusFormatters().formatTodayUse(group)
  const status = useGroupStatus(group)
  const { limit } = group.restriction
  return (
    <Column gap="sm">
      {children}
      {limit.type !== 'schedule' && (
        <ProgressBar
          label={usageText}
          fraction={group.today[limit.type] / limit.value}
          color={group.today.result === 'failed' ? colors.danger : colors.accent}
        />
      )}
      <Row justify="space-between" isWrapping>
        <Text variant="small" color="textSecondary" isTabular>{usageText}</Text>
        <Text variant="smallBold" color={status.color}>{status.label}</Text>
      </Row>
    </Column>
  )
}
