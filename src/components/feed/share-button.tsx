import type { ShareSubject } from '@/domain/feed/share-subject'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { useProfile } from '@/hooks/auth/use-profile'
import { ShareSheet } from './share-sheet'

/** An icon button that opens the share sheet. Renders nothing without an account. */
export function ShareButton({ subject, name }: { subject: ShareSubject, name: string }) {
  const { t } = useTranslation('feed')
  const [isOpen, setIsOpen] = useState(false)
  return useProfile() && (
    <>
      <IconButton icon="share-outline" label={t('share.named', { name })} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet subject={subject} onClose={() => setIsOpen(false)} />}
    </>
  )
}
