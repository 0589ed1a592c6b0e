import type { PropsWithChildren } from 'react'
import type { AppGroupOverview } from '@/domain/focus/app-group'
import { Fragment } from 'react'
import { Column, Row } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useFocusFormatters } from '@/hooks/focus/use-focus-formatters'
import { useGroupStatus } from '@/hooks/focus/use-group-status'
import { useTheme } from '@/hooks/use-theme'

/** Today's use against the group's limits, and the group's status. `children` is a heading above it. */
export function TodayUse({ group, children }: PropsWithChildren<{ group: AppGroupOverview }>) {
  const { colors } = useTheme()
  const uses = useFocusFormatters().listTodayUses(group)
  const status = useGroupStatus(group)
  const barColor = group.today.result === 'failed' ? colors.danger : colors.accent
  return (
    <Column gap="sm">
      {children}
      {uses.map(({ text, fraction }, rowIndex) => (
        <Fragment key={text}>
          {fraction !== null && <ProgressBar label={text} fraction={fraction} color={barColor} />}
          <Row justify="space-between" isWrapping>
            <Text variant="small" color="textSecondary" isTabular>{text}</Text>
            {rowIndex === uses.length - 1 && <Text variant="smallBold" color={status.color}>{status.label}</Text>}
          </Row>
        </Fragment>
      ))}
    </Column>
  )
}
