import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { FieldLayout } from '@/components/form/field'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { TextInput } from '@/components/ui/text-input'
import { useAddByCode } from '@/hooks/friends/use-add-by-code'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useFontScale } from '@/hooks/use-font-scale'

export function AddFriendCard() {
  const { t } = useTranslation('friends')
  const navigation = useAppNavigation()
  const { isLargeText } = useFontScale()
  const [code, setCode] = useState('')
  const { addByCode, clearError, errorMessage, isPending } = useAddByCode(() => setCode(''))
  const buttonProps = { variant: 'secondary', isCompact: true, isFlexible: true } as const

  function changeCode(text: string) {
    setCode(text)
    clearError()
  }

  function submitCode() {
    Keyboard.dismiss()
    addByCode(code)
  }

  return (
    <Card>
      <FieldLayout label={t('add.title')} errorMessage={errorMessage ?? undefined} isStacked>
        <Row isWrapping={isLargeText}>
          <TextInput
            label={t('add.code')}
            placeholder={t('add.code')}
            value={code}
            isInvalid={errorMessage !== null}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="search"
            style={isLargeText ? { width: '100%' } : { flex: 1 }}
            onChangeText={changeCode}
            onSubmitEditing={submitCode}
          />
          <Button label={t('add.find')} isCompact isFlexible={isLargeText} isLoading={isPending} onPress={submitCode} />
        </Row>
      </FieldLayout>
      <Row isWrapping>
        <Button {...buttonProps} label={t('qr.title')} icon="scan-outline" onPress={() => navigation.navigate('QrScan')} />
        <Button {...buttonProps} label={t('nearby.title')} icon="radio-outline" onPress={() => navigation.navigate('Nearby')} />
      </Row>
    </Card>
  )
}
