/** A checklist item is a line of the note's text that starts with a box, so it stays readable when edited or sent. */
const UNCHECKED_BOX = '☐'
const CHECKED_BOX = '☑'
// Also matches the boxes of pasted Markdown.
const BOX_PATTERN = /^\s*(?:[-*] )?(☐|☑|\[[ x]\])\uFE0F?\s*/i

export interface NoteLine {
  /** Without the box. */
  text: string
  /** null for a line that is not a checklist item. */
  isChecked: boolean | null
}

function parseLine(line: string): NoteLine {
  const [prefix, box] = BOX_PATTERN.exec(line) ?? []
  return prefix === undefined
    ? { text: line, isChecked: null }
    : { text: line.slice(prefix.length), isChecked: box !== UNCHECKED_BOX && box !== '[ ]' }
}

function formatItem(text: string, isChecked: boolean): string {
  return `${isChecked ? CHECKED_BOX : UNCHECKED_BOX} ${text}`
}

export function parseNoteLines(noteText: string): NoteLine[] {
  return noteText.split('\n').map(parseLine)
}

export function countChecklistItems(noteText: string): { checkedCount: number, itemCount: number } {
  const items = parseNoteLines(noteText).filter(line => line.isChecked !== null)
  return { checkedCount: items.filter(item => item.isChecked).length, itemCount: items.length }
}

export function setLineChecked(noteText: string, lineIndex: number, isChecked: boolean): string {
  return noteText
    .split('\n')
    .map((line, index) => index === lineIndex ? formatItem(parseLine(line).text, isChecked) : line)
    .join('\n')
}

export function appendChecklistItem(noteText: string, itemText: string): string {
  return `${noteText.trimEnd()}\n${formatItem(itemText, false)}`.trimStart()
}

/** Makes an item of every line below the title. A note that already has an item is returned as it is. */
export function convertToChecklist(noteText: string): string {
  if (countChecklistItems(noteText).itemCount > 0)
    return noteText
  const [title, ...bodyLines] = noteText.trim().split('\n')
  return [title, ...bodyLines.map(line => line.trim() && formatItem(line.replace(/^\s*[-*•] /, ''), false))].join('\n')
}
