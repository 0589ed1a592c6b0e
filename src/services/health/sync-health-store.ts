import type { ServiceContext } from '@/services/dependencies'

export async function syncHealthStore(_context: ServiceContext): Promise<void> {}
