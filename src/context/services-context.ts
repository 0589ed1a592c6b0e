import type { ServiceContext } from '@/services/dependencies'
import { createContext } from 'react'

export const ServicesContext = createContext<ServiceContext | null>(null)
