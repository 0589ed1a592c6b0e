import type { ServiceContext } from '@/services/dependencies'

export async function syncFocus(_context: ServiceContext): Promise<void> {}
