import { getChartUnit } from './chart-unit'

it.each([[3, 'seconds'], [25 * 60, 'minutes'], [5 * 3600, 'hours']])('charts a maximum of %i s in %s', (maxDurationSec, name) => {
  expect(getChartUnit(maxDurationSec)).toMatchObject({ name })
})
