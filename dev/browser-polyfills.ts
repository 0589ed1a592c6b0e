import { TextInput } from 'react-native'

// @gorhom/bottom-sheet calls `currentlyFocusedInput`, which react-native-web provides only under its former name.
if (!TextInput.State.currentlyFocusedInput)
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField })

// SVG text, such as chart labels, inherits the page's font in a browser and uses the system font on a phone.
globalThis.document?.body.style.setProperty('font-family', '-apple-system, Roboto, Helvetica, sans-serif')
