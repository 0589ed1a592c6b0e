import { createContext } from 'react'

/** The state of the surrounding `Sheet`, or null outside one. */
export const SheetStateContext = createContext<'opening' | 'open' | null>(null)
