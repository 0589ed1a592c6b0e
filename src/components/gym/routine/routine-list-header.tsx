import type { Routine } from '@/domain/gym/routine'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { ReorderList } from '@/components/ui/reorder-list'
import { SectionHeader } from '@/components/ui/section-header'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useReorderRoutinesMutation } from '@/hooks/queries/routines'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useDialogs } from '@/hooks/use-dialogs'

export function RoutineListHeader({ routines }: { routines: Routine[] }) {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { showMenu } = useDialogs()
  const reorderRoutinesMutation = useReorderRoutinesMutation()
  const [isReordering, setIsReordering] = useState(false)
  const title = t('routine.listTitle')

  function showListMenu() {
    showMenu({
      title,
      actions: [
        routines.length > 1 && { label: t('routine.reorder'), icon: 'swap-vertical', onPress: () => setIsReordering(true) },
        { label: t('plans.title'), icon: 'library-outline', onPress: () => navigation.navigate('StarterPlans') },
      ],
    })
  }

  return (
    <>
      <SectionHeader title={title}>
        <Row gap="xs">
          {routines.length > 0 && (
            <IconButton icon="ellipsis-horizontal" label={t('actions.optionsFor', { name: title })} onPress={showListMenu} />
          )}
          <IconButton icon="add" label={t('routine.new')} isFilled onPress={() => navigation.navigate('RoutineEditor')} />
        </Row>
      </SectionHeader>
      {isReordering && (
        <Sheet title={t('routine.reorder')} isFullHeight onClose={() => setIsReordering(false)}>
          <ReorderList
            items={routines}
            getItemName={routine => routine.name}
            renderItem={routine => <Text>{routine.name}</Text>}
            onReorder={items => reorderRoutinesMutation.mutate(items.map(item => item.id))}
          />
        </Sheet>
      )}
    </>
  )
}
