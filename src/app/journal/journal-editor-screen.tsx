import type { ScreenProps } from '@/config/routes'
import type { LocalDate } from '@/domain/date'
import type { JournalDraft } from '@/domain/journal/journal-entry'
import type { JournalEditorState } from '@/services/journal/journal-editor'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { JournalForm } from '@/components/journal/journal-form'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useDiscardJournalDraftMutation, useJournalEditorQuery, useSaveJournalDraftMutation } from '@/hooks/queries/journal'
import { useTodayDate } from '@/hooks/use-clock'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFormatters } from '@/hooks/use-formatters'

interface DraftChoiceProps {
  draft: JournalDraft
  requestedDate: LocalDate
  onChosen: () => void
}

function DraftChoice({ draft, requestedDate, onChosen }: DraftChoiceProps) {
  const { t } = useTranslation('journal')
  const { formatDate } = useFormatters()
  const { confirmDiscard } = useConfirmations()
  const saveJournalDraftMutation = useSaveJournalDraftMutation()
  const discardJournalDraftMutation = useDiscardJournalDraftMutation()
  const dates = { draftDate: formatDate(draft.date, 'short'), requestedDate: formatDate(requestedDate, 'short') }
  const moveDraft = () => saveJournalDraftMutation.mutate({ ...draft, date: requestedDate }, { onSuccess: onChosen })

  async function requestDiscard() {
    if (await confirmDiscard())
      discardJournalDraftMutation.mutate(null, { onSuccess: onChosen })
  }

  return (
    <Screen title={t('new')}>
      <Card>
        <Text variant="subheading">{t('draft.choiceTitle', dates)}</Text>
        {draft.text !== '' && <Text color="textSecondary" numberOfLines={5}>{draft.text}</Text>}
      </Card>
      <Button label={t('draft.keepDate', dates)} onPress={onChosen} />
      <Button label={t('draft.move', dates)} variant="secondary" onPress={moveDraft} />
      <Button label={t('draft.replace')} variant="danger" onPress={requestDiscard} />
    </Screen>
  )
}

/** Offers a choice first when the draft of a new entry has another date than `requestedDate`. */
function JournalEditor({ state, requestedDate }: { state: JournalEditorState, requestedDate: LocalDate }) {
  const { draft, isDraftStored } = state
  const [isChoosing, setIsChoosing] = useState(isDraftStored && draft.entryId === null && draft.date !== requestedDate)
  if (isChoosing)
    return <DraftChoice draft={draft} requestedDate={requestedDate} onChosen={() => setIsChoosing(false)} />
  return <JournalForm {...state} />
}

export function JournalEditorScreen({ route: { params } }: ScreenProps<'JournalEditor'>) {
  const { t } = useTranslation()
  const todayDate = useTodayDate()
  const query = useJournalEditorQuery(params)
  return (
    <QueryScreen title={t('areas.journal')} query={query}>
      {state => <JournalEditor state={state} requestedDate={params.date ?? todayDate} />}
    </QueryScreen>
  )
}
