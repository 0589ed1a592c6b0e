import type { StoredImport } from '@/domain/import/import'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { StackingRow } from '@/components/ui/stacking-row'
import { Text } from '@/components/ui/text'
import { toLocalDate } from '@/domain/date'
import { useCountFormatter } from '@/hooks/import/use-count-formatter'
import { useCountUndoLossesMutation, useUndoImportMutation } from '@/hooks/queries/imports'
import { useDialogs } from '@/hooks/use-dialogs'
import { useFormatters } from '@/hooks/use-formatters'

const LOSS_NAMES = ['sets', 'photos', 'posts', 'sharedExpenses', 'events'] as const

export function ImportCard({ storedImport }: { storedImport: StoredImport }) {
  const { id, source, fileName, importedAt, counts } = storedImport
  const { t } = useTranslation('import')
  const { formatDate } = useFormatters()
  const { requestConfirmation } = useDialogs()
  const countUndoLossesMutation = useCountUndoLossesMutation()
  const undoImportMutation = useUndoImportMutation()
  const summary = useCountFormatter()(counts)
  const title = source ? t(`sources.${source}`) : t('history.earlier')

  async function confirmUndo(lossCounts: Record<typeof LOSS_NAMES[number], number>) {
    const lossLines = LOSS_NAMES.filter(name => lossCounts[name] > 0)
      .map(name => `• ${t(`undo.losses.${name}`, { count: lossCounts[name] })}`)
    const lines = [t('undo.message', { summary }), ...lossLines.length > 0 ? ['', t('undo.lossesTitle'), ...lossLines] : []]
    const options = { title: t('undo.title'), message: lines.join('\n'), confirmLabel: t('undo.confirm'), isDestructive: true }
    if (await requestConfirmation(options))
      undoImportMutation.mutate(storedImport)
  }

  const undoButton = (
    <Button
      label={t('actions.undo')}
      accessibilityLabel={t('undo.label', { name: fileName || title })}
      variant="danger"
      isCompact
      isLoading={undoImportMutation.isPending && undoImportMutation.variables.id === id}
      onPress={() => countUndoLossesMutation.mutate(id, { onSuccess: confirmUndo })}
    />
  )
  return (
    <Card>
      <StackingRow trailing={undoButton}>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="small" color="textSecondary">
          {importedAt === null ? t('history.earlierDetail') : `${formatDate(toLocalDate(importedAt))} · ${fileName}`}
        </Text>
      </StackingRow>
      <Text variant="small">{summary}</Text>
    </Card>
  )
}
