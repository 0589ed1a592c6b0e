import type { ServiceContext } from '@/services/dependencies'

export async function loadAgendaSamples(_context: ServiceContext) {}
