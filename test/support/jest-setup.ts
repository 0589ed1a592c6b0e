import { cleanup, configure } from '@testing-library/react-native/pure'
import { Dimensions } from 'react-native'
import { setUpTests } from 'react-native-reanimated'
import { setLanguage } from '@/lib/i18n'

// React's development build captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10
// React reads the time for each component, and the preset's mock function would retain every call.
performance.now = Date.now

setUpTests()
configure({ asyncUtilTimeout: 10_000 })
// The library's own hook yields before it unmounts, so a list's timer could update the tree outside `act`.
afterEach(cleanup)
beforeAll(() => setLanguage('en'))

// React Native's Jest preset reports a font scale of 2, which would select the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } })

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'))
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default)

// The measurement part of FlashList's jestSetup. Its other part replaces FlashList with an export that 2.0 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}))
