import type { Theme } from '@/config/tokens'
import { use } from 'react'
import { ThemeContext } from '@/context/theme-context'

export function useTheme(): Theme {
  return use(ThemeContext)
}
