import type { ServiceContext } from '@/services/dependencies'

export async function loadShoppingSamples(_context: ServiceContext) {}
