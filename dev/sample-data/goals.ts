import type { ServiceContext } from '@/services/dependencies'

export async function loadGoalsSamples(_context: ServiceContext) {}
