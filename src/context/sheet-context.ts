import { createContext } from 'react'

/** True below a `Sheet`, where text inputs must report their focus to the sheet. */
export const IsInSheetContext = createContext(false)
