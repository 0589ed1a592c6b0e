import type { ShareSubject } from '@/domain/feed/share-subject'

/** An icon button that opens the share sheet. Renders nothing without an account. */
export function ShareButton(_props: { subject: ShareSubject, name: string }) {
  return null
}
