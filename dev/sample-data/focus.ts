import type { ServiceContext } from '@/services/dependencies'

export async function loadFocusSamples(_context: ServiceContext) {}
