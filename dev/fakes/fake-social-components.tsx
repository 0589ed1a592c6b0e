import type { AppleSignInButtonProps } from '@/platform/identity-provider'
import type { QrScannerProps } from '@/platform/social-dependencies'
import { Button } from '@/components/ui/button'
import { Column } from '@/components/ui/layout'
import { TextInput } from '@/components/ui/text-input'
import { SPACING } from '@/config/tokens'

export function FakeAppleSignInButton({ onPress }: AppleSignInButtonProps) {
  return <Button label="Sign in with Apple" icon="logo-apple" onPress={onPress} />
}

/** A text field whose content is reported as scanned on submit. */
export function FakeQrScanner({ onScan }: QrScannerProps) {
  return (
    <Column isFlexible justify="center" style={{ padding: SPACING.xxxxl }}>
      <TextInput
        label="QR code text"
        placeholder="daykeel://friends/ABCD2345"
        autoCapitalize="none"
        onSubmitEditing={event => onScan(event.nativeEvent.text)}
      />
    </Column>
  )
}
