import type { ServiceContext } from '@/services/dependencies'

export async function loadAlbumsSamples(_context: ServiceContext) {}
