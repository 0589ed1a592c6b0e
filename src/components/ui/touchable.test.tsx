import { createTapEvent } from '@test/support/tap-events'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Touchable } from './touchable'

let pressedNames: string[]
beforeEach(async () => {
  pressedNames = []
  await render(
    <>
      <Touchable aria-label="Skip" onPress={() => pressedNames.push('Skip')} />
      <Touchable aria-label="Add" isRepeatable onPress={() => pressedNames.push('Add')} />
    </>,
  )
})

function tapButton(name: string, options?: Parameters<typeof createTapEvent>[0]) {
  return fireEvent.press(screen.getByRole('button', { name }), createTapEvent(options))
}

describe('a second tap', () => {
  it('is ignored on the same control', async () => {
    await tapButton('Skip')
    await tapButton('Skip', { delayMs: 499 })
    expect(pressedNames).toEqual(['Skip'])
  })

  it('is accepted after 500 ms', async () => {
    await tapButton('Skip')
    await tapButton('Skip', { delayMs: 500 })
    expect(pressedNames).toEqual(['Skip', 'Skip'])
  })

  it('is accepted one row lower', async () => {
    await tapButton('Add', { pageY: 100 })
    await tapButton('Skip', { delayMs: 150, pageY: 144 })
    expect(pressedNames).toEqual(['Add', 'Skip'])
  })

  it('is accepted on a repeatable control that received the first', async () => {
    await tapButton('Add')
    await tapButton('Add', { delayMs: 150 })
    expect(pressedNames).toEqual(['Add', 'Add'])
  })

  it('is ignored on a repeatable control that replaced another', async () => {
    await tapButton('Skip')
    await tapButton('Add', { delayMs: 150 })
    expect(pressedNames).toEqual(['Skip'])
  })
})
