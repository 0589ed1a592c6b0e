import type { ServiceContext } from '@/services/dependencies'

export async function loadJournalSamples(_context: ServiceContext) {}
