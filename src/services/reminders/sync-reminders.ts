import type { ServiceContext } from '@/services/dependencies'

export async function syncReminders(_context: ServiceContext): Promise<void> {}
