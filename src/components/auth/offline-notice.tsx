import { Notice } from '@/components/ui/notice'
import { useIsConnected } from '@/hooks/use-is-connected'

/** Renders nothing while the phone is connected. */
export function OfflineNotice({ message }: { message: string }) {
  return !useIsConnected() && <Notice icon="cloud-offline-outline" message={message} />
}
