import type { MeasurementKind } from '@/domain/measurements/measurement'
import { convertToUnit, getMeasurementUnit } from '@/domain/measurements/measurement'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'

export function useMeasurementUnit(kind: MeasurementKind) {
  const { formatNumber } = useFormatters()
  const unit = getMeasurementUnit(kind, useSetting('weightUnit'))
  const formatMeasurement = (storedValue: number, fractionDigitCount?: number) =>
    `${formatNumber(convertToUnit(storedValue, unit), fractionDigitCount)} ${unit.symbol}`
  return { unit, formatMeasurement }
}
