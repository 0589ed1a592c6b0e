import type { TextInput as NativeTextInput } from 'react-native'
import type { TextInputProps } from '@/components/ui/text-input'
import { use, useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { TextInput } from '@/components/ui/text-input'
import { InvalidInputsContext } from '@/context/invalid-inputs-context'

const styles = StyleSheet.create({
  input: { flex: 1, paddingHorizontal: 0, textAlign: 'center', fontWeight: '600' },
  doneInput: { backgroundColor: 'transparent' },
})

/** While its set is done and its text is invalid, it keeps the workout from being finished. */
export function SetInput({ isDone, ...inputProps }: TextInputProps & { isDone: boolean }) {
  const invalidInputs = use(InvalidInputsContext)
  const inputRef = useRef<NativeTextInput>(null)
  const isBlocking = isDone && inputProps.isInvalid

  useEffect(() => {
    if (!isBlocking)
      return
    invalidInputs?.add(inputRef)
    return () => void invalidInputs?.delete(inputRef)
  }, [isBlocking, invalidInputs])

  return <TextInput ref={inputRef} selectTextOnFocus style={[styles.input, isDone && styles.doneInput]} {...inputProps} />
}
