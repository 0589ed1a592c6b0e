import { act, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { createSheetContainer } from './sheet-container'

describe('a sheet container after startClosing', () => {
  beforeEach(async () => {
    jest.useFakeTimers()
    const { SheetContainer, startClosing } = createSheetContainer()
    await render(<SheetContainer><Text>Content</Text></SheetContainer>)
    await act(async () => startClosing())
  })
  afterEach(() => jest.useRealTimers())

  const queryContent = () => screen.queryByText('Content', { includeHiddenElements: true })

  it('keeps its content for the closing animation', async () => {
    await act(async () => jest.advanceTimersByTime(250))

    expect(queryContent()).toBeOnTheScreen()
  })

  it('passes no touch to its content', () => {
    expect(queryContent()?.parent).toHaveStyle({ pointerEvents: 'box-only' })
  })

  it('removes its content when the closing animation never completes', async () => {
    expect(queryContent()).not.toBeNull()

    await act(async () => jest.advanceTimersByTime(500))

    expect(queryContent()).toBeNull()
  })
})
