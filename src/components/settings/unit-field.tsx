import type { Settings } from '@/domain/settings/settings'
import { useTranslation } from 'react-i18next'
import { FieldLayout } from '@/components/form/field'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/domain/units'

type Units = Pick<Settings, 'weightUnit' | 'distanceUnit'>

const UNITS_BY_NAME = { weightUnit: WEIGHT_UNITS, distanceUnit: DISTANCE_UNITS }

export function UnitField({ name, units, onChange }: { name: keyof Units, units: Units, onChange: (units: Units) => void }) {
  const { t } = useTranslation('settings')
  return (
    <FieldLayout label={t(name)}>
      <SegmentedControl
        label={t(name)}
        options={UNITS_BY_NAME[name].map(value => ({ value, label: value }))}
        value={units[name]}
        onChange={unit => onChange({ ...units, [name]: unit })}
      />
    </FieldLayout>
  )
}
