import type { ServiceContext } from '@/services/dependencies'

export async function loadNotesSamples(_context: ServiceContext) {}
