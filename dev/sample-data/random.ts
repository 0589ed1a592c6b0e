import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { mersenne } from 'pure-rand/generator/mersenne'

export interface Random {
  /** Both bounds are inclusive. */
  getInteger: (min: number, max: number) => number
  pickItem: <Item>(items: readonly Item[]) => Item
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed)
  const getInteger = (min: number, max: number) => uniformInt(generator, min, max)
  return { getInteger, pickItem: items => items[getInteger(0, items.length - 1)]! }
}
