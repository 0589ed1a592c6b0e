import type { RotationWeek, TimetableLayout, TimetableSlot } from './timetable'
import fc from 'fast-check'
import { applyStroke, areSlotsOverlapping, computeTimetableLayout, DEFAULT_TIMETABLE_SETTINGS } from './timetable'

const LAYOUT: TimetableLayout = { week: null, weekdays: [1, 2, 3, 4, 5], startHour: 8, endHour: 18 }

function createSlot(startMinute: number, endMinute: number, overrides: Partial<TimetableSlot> = {}): TimetableSlot {
  return { subjectId: 'maths', weekday: 1, week: null, startMinute, endMinute, room: '', ...overrides }
}

/** Row 0 starts at minute 480. */
function paintMonday(slots: TimetableSlot[], subjectId: string | null, rowIndexes: number[], week: RotationWeek | null = null) {
  const sampledCells = rowIndexes.map(rowIndex => ({ columnIndex: 0, rowIndex }))
  return applyStroke(slots, { subjectId, sampledCells }, { ...LAYOUT, week })
}

describe('applyStroke', () => {
  it('paints the cells between two samples of an upward stroke', () => {
    expect(paintMonday([], 'maths', [5, 0])).toEqual([createSlot(480, 660)])
  })

  it('joins two slots and keeps their room', () => {
    const slots = [createSlot(480, 510), createSlot(540, 570, { room: 'B12' })]
    expect(paintMonday(slots, 'maths', [1])).toEqual([createSlot(480, 570, { room: 'B12' })])
  })

  it('does not join slots in different rooms', () => {
    const slots = [createSlot(480, 510, { room: 'Lab' }), createSlot(540, 570, { room: 'B12' })]
    expect(paintMonday(slots, 'maths', [1])).toEqual([createSlot(480, 540, { room: 'Lab' }), slots[1]])
  })

  it('splits a slot of another subject', () => {
    expect(paintMonday([createSlot(480, 570)], 'art', [1]))
      .toEqual([createSlot(480, 510), createSlot(510, 540, { subjectId: 'art' }), createSlot(540, 570)])
  })

  it('keeps exact times outside the erased cell', () => {
    expect(paintMonday([createSlot(495, 555)], null, [1])).toEqual([createSlot(495, 510), createSlot(540, 555)])
  })

  it('leaves week B of a slot that is erased from week A', () => {
    expect(paintMonday([createSlot(480, 540)], null, [0, 1], 'A')).toEqual([createSlot(480, 540, { week: 'B' })])
  })

  it('paints week A beside a slot of week B', () => {
    const slot = createSlot(480, 510, { week: 'B' })
    expect(paintMonday([slot], 'art', [0], 'A')).toEqual([slot, createSlot(480, 510, { subjectId: 'art', week: 'A' })])
  })

  it('never leaves slots that overlap in one week', () => {
    const strokeArbitrary = fc.tuple(
      fc.constantFrom('maths', 'art', null),
      fc.array(fc.nat(19)),
      fc.constantFrom<RotationWeek | null>('A', 'B', null),
    )
    fc.assert(fc.property(fc.array(strokeArbitrary), (strokes) => {
      const slots = strokes.reduce<TimetableSlot[]>((paintedSlots, stroke) => paintMonday(paintedSlots, ...stroke), [])
      expect(slots.filter(slot => slots.some(other => other !== slot && areSlotsOverlapping(slot, other)))).toEqual([])
    }), { seed: 1 })
  })

  it('never leaves overlapping or mergeable slots', () => {
    const strokeArbitrary = fc.record({
      subjectId: fc.constantFrom('maths', 'art', null),
      sampledCells: fc.array(fc.record({ columnIndex: fc.nat(4), rowIndex: fc.nat(19) })),
    })
    fc.assert(fc.property(fc.array(strokeArbitrary), (strokes) => {
      const slots = strokes.reduce<TimetableSlot[]>((paintedSlots, stroke) => applyStroke(paintedSlots, stroke, LAYOUT), [])
      const conflicts = slots.filter((slot, slotIndex) => {
        const nextSlot = slots[slotIndex + 1]
        const minGap = nextSlot?.subjectId === slot.subjectId ? 1 : 0
        return nextSlot?.weekday === slot.weekday && nextSlot.startMinute - slot.endMinute < minGap
      })
      expect(conflicts).toEqual([])
    }), { seed: 1 })
  })
})

describe('computeTimetableLayout', () => {
  it('widens the days and hours to show every slot', () => {
    expect(computeTimetableLayout(DEFAULT_TIMETABLE_SETTINGS, [createSlot(450, 1150, { weekday: 6 })], 1, null))
      .toEqual({ week: null, weekdays: [1, 2, 3, 4, 5, 6], startHour: 7, endHour: 20 })
  })
})
