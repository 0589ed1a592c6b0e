import type { RefObject } from 'react'
import type { TextInput } from 'react-native'
import { createContext } from 'react'

export type InvalidInputs = Set<RefObject<TextInput | null>>

/** The inputs of a workout's done sets that show an error. */
export const InvalidInputsContext = createContext<InvalidInputs | null>(null)
