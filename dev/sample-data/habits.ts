import type { ServiceContext } from '@/services/dependencies'

export async function loadHabitsSamples(_context: ServiceContext) {}
