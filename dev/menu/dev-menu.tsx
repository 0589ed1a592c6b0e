import type { DevSectionProps } from './dev-controls'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Sheet } from '@/components/ui/sheet'
import { Touchable } from '@/components/ui/touchable'
import { showToast } from '@/lib/toast'
import { DialogProvider } from '@/providers/dialog-provider'
import { ActivitySection } from './activity-section'
import { CoreSection } from './core-section'
import { SocialSection } from './social-section'

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 10,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#A855F766',
  },
})

/** Opens from a tab at the right edge of the screen. */
export function DevMenu({ fakes }: Pick<DevSectionProps, 'fakes'>) {
  const [isOpen, setIsOpen] = useState(false)
  const sectionProps = { fakes, onClose: () => setIsOpen(false) }

  useEffect(() => fakes.notifications.subscribeToDeliveries(({ title }) => showToast(`Notification: ${title}`)), [fakes])
  useEffect(() => fakes.systemSettingsRequests.subscribe(() => setIsOpen(true)), [fakes])
  useEffect(() => fakes.sharedTexts.subscribe(showToast), [fakes])

  return (
    <DialogProvider>
      <Touchable aria-label="Developer menu" hitSlop={12} style={styles.handle} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Developer menu" onClose={sectionProps.onClose}>
          <CoreSection {...sectionProps} />
          <ActivitySection {...sectionProps} />
          <SocialSection {...sectionProps} />
        </Sheet>
      )}
    </DialogProvider>
  )
}
