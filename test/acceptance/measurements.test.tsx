import type { TestContext } from '@test/support/test-context'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'
import { findLatestMeasurement, upsertMeasurements } from '@/db/measurements/measurements'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  await upsertMeasurements(context.database, [{ id: 'first', kind: 'weight', date: '2027-01-12', value: 81 }])
})

describe('measurements', () => {
  it('includes a new body weight in the seven-day average', async () => {
    await renderApp(context, { name: 'Measurements' })

    await pressButton('Add measurement')
    await fillField('Body weight (kg)', '80,2')
    await pressButton('Save')

    expect(screen.getByLabelText('7-day average: 80.6 kg, −0.4 kg since 12 Jan')).toBeOnTheScreen()
  })

  describe('in pounds', () => {
    beforeEach(async () => {
      context.settingsStore.setState({ weightUnit: 'lb' })
      await renderApp(context, { name: 'Measurements' })
    })

    it('keeps the stored weight when an entry is saved unchanged', async () => {
      await pressButton('Yesterday, 178.57 lb')
      await pressButton('Save')

      expect(await findLatestMeasurement(context.database, 'weight')).toMatchObject({ id: 'first', value: 81 })
    })

    it('accepts a length in inches', async () => {
      await pressRole('radio', 'Waist')
      await pressButton('Add the first one')
      await fillField('Waist (in)', '32')
      await pressButton('Save')

      expect(await findLatestMeasurement(context.database, 'waist')).toMatchObject({ value: 81.28 })
    })
  })
})
