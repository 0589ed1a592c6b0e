import type { Trip } from '@/domain/trips/trip'
import type { RejectedChange, TripConflict, TripRecord } from '@/domain/trips/trip-record'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { QueryState } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { formatRecordKey } from '@/domain/trips/trip-record'
import { useApplyOwnVersionMutation, useDiscardOwnVersionMutation, useDiscardRejectedChangeMutation, useUnresolvedChangesQuery } from '@/hooks/queries/trips'
import { useConfirmations } from '@/hooks/use-confirmations'
import { RecordSummary } from './record-summary'

interface UnresolvedChangesProps {
  trip: Trip
  onEdit: (record: TripRecord) => void
}

function ConflictCard({ trip, conflict: { id, recordKind, record, ownRecord } }: { trip: Trip, conflict: TripConflict }) {
  const { t } = useTranslation('trips')
  const applyOwnVersionMutation = useApplyOwnVersionMutation()
  const discardOwnVersionMutation = useDiscardOwnVersionMutation()
  const keepTheirs = () => discardOwnVersionMutation.mutate(id)
  const applyOwn = () => applyOwnVersionMutation.mutate({ tripId: trip.id, conflictId: id })
  return (
    <Card>
      <Notice tone="streak" icon="git-compare-outline" message={t(`unresolved.conflicts.${record ? recordKind : 'deletion'}`)} />
      <Column gap="sm">
        <Text role="heading" variant="bodyBold">{t('unresolved.theirs')}</Text>
        <RecordSummary trip={trip} record={record} otherVersion={ownRecord} />
        <Button label={t('unresolved.keepTheirs')} variant="secondary" isCompact onPress={keepTheirs} />
      </Column>
      <Divider />
      <Column gap="sm">
        <Text role="heading" variant="bodyBold">{t('unresolved.own')}</Text>
        <RecordSummary trip={trip} record={ownRecord} otherVersion={record} />
        <Button label={t('unresolved.applyOwn')} variant="secondary" isCompact onPress={applyOwn} />
      </Column>
    </Card>
  )
}

function RejectedChangeCard({ trip, change, onEdit }: UnresolvedChangesProps & { change: RejectedChange }) {
  const { recordKind, recordId, record, rejectionCode } = change
  const { t } = useTranslation(['trips', 'auth'])
  const { confirmDiscard } = useConfirmations()
  const discardRejectedChangeMutation = useDiscardRejectedChangeMutation()
  const reason = t(rejectionCode === 'quota_exceeded' ? 'auth:quotas.tripRecords' : 'unresolved.invalid')

  async function requestDiscard() {
    if (await confirmDiscard())
      discardRejectedChangeMutation.mutate({ tripId: trip.id, recordKind, recordId })
  }

  return (
    <Card>
      <Notice tone="danger" icon="alert-circle-outline" message={t('unresolved.rejected', { reason })} />
      <RecordSummary trip={trip} record={record} />
      <Row justify="flex-end">
        <Button label={t('actions.discard')} variant="danger" isCompact onPress={requestDiscard} />
        {record && <Button label={t('actions.edit')} variant="secondary" isCompact onPress={() => onEdit(record)} />}
      </Row>
    </Card>
  )
}

/** The user's edits that the shared trip does not have, each with the choices that resolve it. */
export function UnresolvedChanges(props: UnresolvedChangesProps) {
  return (
    <QueryState query={useUnresolvedChangesQuery(props.trip.id)}>
      {({ conflicts, rejectedChanges }) => (
        <>
          {conflicts.map(conflict => <ConflictCard key={conflict.id} trip={props.trip} conflict={conflict} />)}
          {rejectedChanges.map(change => <RejectedChangeCard key={formatRecordKey(change)} {...props} change={change} />)}
        </>
      )}
    </QueryState>
  )
}
