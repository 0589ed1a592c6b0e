import type { ServiceContext } from '@/services/dependencies'

export async function loadTripsSamples(_context: ServiceContext) {}
