import type { ServiceContext } from '@/services/dependencies'

export async function loadSchoolSamples(_context: ServiceContext) {}
