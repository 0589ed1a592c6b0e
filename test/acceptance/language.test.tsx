import { seedActiveWorkout, seedFinishedWorkout } from '@test/support/gym'
import { createAppContext, renderApp } from '@test/support/render-app'
import { TEST_LOCALE } from '@test/support/test-context'
import { screen } from '@testing-library/react-native'

function createLocaleContext(languageTag: string) {
  return createAppContext({ deviceLocale: { ...TEST_LOCALE, languageTag, decimalSeparator: ',' } })
}

describe('the phone’s locale', () => {
  it('selects Spanish text and dates', async () => {
    await renderApp(await createLocaleContext('es-ES'))

    expect(screen.getByRole('heading', { name: 'Buenos días' })).toBeOnTheScreen()
    expect(screen.getByText('miércoles, 13 de enero')).toBeOnTheScreen()
  })

  it('selects the decimal separator of a field', async () => {
    const context = await createLocaleContext('es-ES')
    await seedFinishedWorkout(context, { sets: [{ weightKg: 62.5, reps: 5 }] })
    await seedActiveWorkout(context)

    await renderApp(context)

    expect(screen.getByLabelText('Press de banca (barra), serie 1, Peso')).toHaveDisplayValue('62,5')
  })

  it('falls back to English text for another language', async () => {
    await renderApp(await createLocaleContext('de-DE'))

    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen()
  })
})
