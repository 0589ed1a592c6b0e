import { useEffect } from 'react'
import { useServices } from '@/hooks/use-services'

/** Emits a change when the watch sends commands or its app is installed. */
export function WatchEffect() {
  const { watchConnection, dataChanges } = useServices()
  useEffect(() => watchConnection?.subscribeToChanges(() => dataChanges.emit('watchInbox')), [watchConnection, dataChanges])
  return null
}
