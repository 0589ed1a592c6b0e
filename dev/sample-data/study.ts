import type { ServiceContext } from '@/services/dependencies'

export async function loadStudySamples(_context: ServiceContext) {}
