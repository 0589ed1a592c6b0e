import type { TextInputProps } from './text-input'
import { TextInput } from './text-input'

/** A single-line input that keeps its focus after a submit, so that the next item can be typed at once. */
export function QuickAddInput(props: TextInputProps) {
  return <TextInput returnKeyType="next" submitBehavior="submit" {...props} />
}
