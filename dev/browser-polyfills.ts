import { TextInput } from 'react-native'

// @gorhom/bottom-sheet calls `currentlyFocusedInput`, which react-native-web provides only under its former name.
if (!TextInput.State.currentlyFocusedInput)
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField })

// SVG text, such as chart labels, inherits the page's font in a browser and uses the system font on a phone.
globalThis.document?.body.style.setProperty('font-family', '-apple-system, Roboto, Helvetica, sans-serif')

// A browser gives an input an intrinsic minimum width, which Yoga does not.
globalThis.document?.head.insertAdjacentHTML('beforeend', '<style>input, textarea { min-width: 0 }</style>')

// react-native-web ignores `submitBehavior="submit"`, and blurs the input in a timeout after Enter.
globalThis.document?.addEventListener('keydown', ({ key, target }) => {
  if (key === 'Enter' && target instanceof HTMLInputElement && target.enterKeyHint === 'next')
    target.addEventListener('blur', () => setTimeout(() => target.focus()), { once: true })
}, { capture: true })
