import type { IconName } from '@/config/icon-name'
import type { RouteTarget } from '@/config/routes'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { MeasurementSheet } from '@/components/measurements/measurement-sheet'
import { NewItemSheet } from '@/components/shopping/new-item-sheet'
import { NewTaskSheet } from '@/components/tasks/new-task-sheet'
import { ExpenseTripSheet } from '@/components/trips/expense-trip-sheet'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { AREA_LINKS } from '@/config/area-links'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { useServices } from '@/hooks/use-services'

type FormKind = 'task' | 'shoppingItem' | 'weight' | 'expense'

/** Lists the record kinds, then renders the form sheet of the selected one or navigates to its editor. */
export function QuickAddSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('dashboard')
  const { generateId } = useServices()
  const openTarget = useOpenTarget()
  const [formKind, setFormKind] = useState<FormKind | null>(null)

  if (formKind !== null) {
    return {
      task: <NewTaskSheet onClose={onClose} />,
      shoppingItem: <NewItemSheet onClose={onClose} />,
      weight: <MeasurementSheet kind="weight" onClose={onClose} />,
      expense: <ExpenseTripSheet onClose={onClose} />,
    }[formKind]
  }

  function openEditor(target: RouteTarget) {
    onClose()
    openTarget(target)
  }

  const addNote = () => openEditor({ name: 'NoteEditor', params: { noteId: generateId(), kind: 'note' } })
  const addJournalEntry = () => openEditor({ name: 'JournalEditor', params: { entryId: null } })
  const rows: { title: string, icon: IconName, onPress: () => void }[] = [
    { title: t('quickAdd.task'), icon: AREA_LINKS.tasks.icon, onPress: () => setFormKind('task') },
    { title: t('quickAdd.note'), icon: AREA_LINKS.notes.icon, onPress: addNote },
    { title: t('quickAdd.shoppingItem'), icon: AREA_LINKS.shopping.icon, onPress: () => setFormKind('shoppingItem') },
    { title: t('quickAdd.journalEntry'), icon: AREA_LINKS.journal.icon, onPress: addJournalEntry },
    { title: t('quickAdd.weight'), icon: 'scale-outline', onPress: () => setFormKind('weight') },
    { title: t('quickAdd.expense'), icon: 'wallet-outline', onPress: () => setFormKind('expense') },
  ]
  return (
    <Sheet title={t('quickAdd.title')} onClose={onClose}>
      <Column>{rows.map(row => <ListRow key={row.title} {...row} />)}</Column>
    </Sheet>
  )
}
