import type { TimetableSlot } from '@/domain/school/timetable'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { useState } from 'react'
import { useUpdateTimetableSlotsMutation } from '@/hooks/queries/terms'

/** The slots being edited, with undo. Each change shows at once and is saved; a failed save restores `storedSlots`. */
export function useTimetableHistory(termId: string, storedSlots: TimetableSlot[]) {
  const updateTimetableSlotsMutation = useUpdateTimetableSlotsMutation()
  const [slots, setSlots] = useState(storedSlots)
  const [undoStack, setUndoStack] = useState<TimetableSlot[][]>([])

  function saveSlots(nextSlots: TimetableSlot[]) {
    setSlots(nextSlots)
    updateTimetableSlotsMutation.mutate({ termId, slots: nextSlots }, { onError: () => setSlots(storedSlots) })
  }

  function changeSlots(nextSlots: TimetableSlot[]) {
    if (isEqual(nextSlots, slots))
      return
    setUndoStack([slots, ...undoStack])
    saveSlots(nextSlots)
  }

  function undoChange() {
    const [previousSlots = slots, ...olderEntries] = undoStack
    setUndoStack(olderEntries)
    saveSlots(previousSlots)
  }

  return { slots, canUndo: undoStack.length > 0, changeSlots, undoChange }
}
