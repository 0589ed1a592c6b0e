import { layOutTimeline } from './timeline'

/** Returns `column/columnCount` for each range of minutes, in start order. */
function listColumns(...minuteRanges: [number, number][]) {
  const items = minuteRanges.map(([startMinute, endMinute]) => ({ time: { startMinute, endMinute } }))
  return layOutTimeline(items).map(block => `${block.columnIndex + 1}/${block.columnCount}`)
}

describe('layOutTimeline', () => {
  it('gives consecutive items the full width', () => {
    expect(listColumns([540, 600], [600, 660])).toEqual(['1/1', '1/1'])
  })

  it('reuses a column within a group of overlapping items', () => {
    expect(listColumns([540, 600], [570, 700], [600, 660], [800, 860])).toEqual(['1/2', '2/2', '1/2', '1/1'])
  })

  it('separates two points in time that would be drawn over each other', () => {
    expect(listColumns([540, 540], [550, 550])).toEqual(['1/2', '2/2'])
  })

  it('keeps a deadline at 23:59 inside the day', () => {
    expect(layOutTimeline([{ time: { startMinute: 1439, endMinute: 1439 } }])).toMatchObject([{ endMinute: 1440 }])
  })
})
