/** Returns a function that appends to a key the number of times that it has received that key before. */
export function createKeyIndexer(): (key: string) => string {
  const countByKey = new Map<string, number>()
  return (key) => {
    const repeatIndex = countByKey.get(key) ?? 0
    countByKey.set(key, repeatIndex + 1)
    return `${key} ${repeatIndex}`
  }
}
