import type { ReactNode } from 'react'
import type { LocalDate } from '@/domain/date'
import { useState } from 'react'
import { View } from 'react-native'
import { BarChart as KitBarChart, LineChart as KitLineChart } from 'react-native-chart-kit/v2'
import { toInstant, toLocalDate } from '@/domain/date'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'

export interface ChartPoint {
  /** The x-axis label, unique within a chart. */
  label: string
  value: number
  /** Set on every point of a line chart to space the points by time. */
  date?: LocalDate
}

interface ChartProps {
  /** Read by screen readers before the points. */
  label: string
  points: readonly ChartPoint[]
  color?: string
  formatValue?: (value: number) => string
}

interface LineChartProps extends ChartProps {
  /** Fixed y-axis bounds. */
  valueRange?: [number, number]
  /** A dashed horizontal line, such as a limit. */
  referenceLine?: { value: number, label: string }
}

const CHART_HEIGHT = 190
const BAR_TICK_COUNT = 4
const MAX_POINT_COUNT_WITH_DOTS = 31

function useKitProps({ points, color, formatValue }: ChartProps) {
  const { colors } = useTheme()
  const { formatNumber } = useFormatters()
  return {
    data: points.map(({ label, value, date }) => ({ x: date === undefined ? label : new Date(toInstant(date)), value })),
    xKey: 'x' as const,
    yKey: 'value' as const,
    height: CHART_HEIGHT,
    legend: false,
    showHorizontalGridLines: true,
    formatYLabel: formatValue ?? ((value: number) => formatNumber(value)),
    theme: {
      background: colors.surface,
      plotBackground: colors.surface,
      grid: colors.fill,
      axis: colors.fill,
      text: colors.text,
      mutedText: colors.textSecondary,
      series: [color ?? colors.accent],
    },
  }
}

/** Measures the available width and presents the chart to screen readers as one described image. */
function ChartFrame({ label, points, formatValue, children }: ChartProps & { children: (width: number) => ReactNode }) {
  const [width, setWidth] = useState(0)
  const { formatNumber } = useFormatters()
  const pointLabels = points.map(point => `${point.label}: ${(formatValue ?? formatNumber)(point.value)}`)
  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...pointLabels].join(', ')}
      style={{ height: CHART_HEIGHT }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  )
}

export function BarChart(props: ChartProps) {
  const kitProps = useKitProps(props)
  // An axis that ends below BAR_TICK_COUNT has fractional ticks, such as 0.2 workouts.
  const max = Math.max(BAR_TICK_COUNT, ...props.points.map(point => point.value))
  const yDomain = { min: 0, max, nice: true }
  return (
    <ChartFrame {...props}>
      {width => <KitBarChart {...kitProps} width={width} barRadius={4} yDomain={yDomain} yTickCount={BAR_TICK_COUNT} />}
    </ChartFrame>
  )
}

export function LineChart({ valueRange, referenceLine, ...props }: LineChartProps) {
  const { colors } = useTheme()
  const kitProps = useKitProps(props)
  const { formatDate } = useFormatters()
  const referenceLines = referenceLine
    ? [{ y: referenceLine.value, label: referenceLine.label, color: colors.danger, strokeDasharray: [4, 4] }]
    : []
  return (
    <ChartFrame {...props}>
      {width => (
        <KitLineChart
          {...kitProps}
          width={width}
          area
          yDomain={valueRange ?? { min: 'dataMin', max: 'dataMax', nice: true }}
          referenceLines={referenceLines}
          labelStrategy="skip"
          formatXLabel={x => x instanceof Date ? formatDate(toLocalDate(x), 'short') : String(x)}
          showDots={props.points.length <= MAX_POINT_COUNT_WITH_DOTS}
        />
      )}
    </ChartFrame>
  )
}
