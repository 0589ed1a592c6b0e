import type { ServiceContext } from '@/services/dependencies'

export async function loadCardioSamples(_context: ServiceContext) {}
