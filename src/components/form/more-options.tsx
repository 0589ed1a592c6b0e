import type { PropsWithChildren } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'

/** A button that reveals further fields. They stay visible, so that a validation error cannot be hidden. */
export function MoreOptions({ isInitiallyOpen = false, children }: PropsWithChildren<{ isInitiallyOpen?: boolean }>) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(isInitiallyOpen)
  if (isOpen)
    return children
  return <Button icon="chevron-down" label={t('actions.moreOptions')} variant="ghost" onPress={() => setIsOpen(true)} />
}
