import { FlashList } from '@shopify/flash-list'
import { render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

function NameList({ names }: { names: string[] }) {
  return <FlashList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
}

// Fails when the patch in patches/ has not been applied.
describe('a list that has shrunk', () => {
  it('ignores the late layout of a removed row', async () => {
    await render(<NameList names={['Squat', 'Deadlift']} />)
    const { onLayout } = screen.getByText('Deadlift').parent!.props

    await screen.rerender(<NameList names={['Squat']} />)

    expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 50 } } })).not.toThrow()
  })
})
