import type { ServiceContext } from '@/services/dependencies'

export async function syncStudy(_context: ServiceContext): Promise<void> {}
