import { createContext } from 'react'
import { LIGHT_THEME } from '@/config/tokens'

export const ThemeContext = createContext(LIGHT_THEME)
