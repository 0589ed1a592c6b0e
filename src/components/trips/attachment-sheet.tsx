import type { AttachmentField } from '@/domain/trips/attachment'
import type { Trip } from '@/domain/trips/trip'
import { compact } from 'es-toolkit/array/compact'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/ui/icon'
import { ListRow } from '@/components/ui/list-row'
import { ATTACHMENT_ICONS } from '@/domain/trips/attachment'
import { useAttachmentOptionsQuery, useCreateAttachmentMutation, useUpdateLocalTripFieldsMutation } from '@/hooks/queries/trips'
import { useOpenAttachment } from '@/hooks/trips/use-open-attachment'
import { SearchSheet } from './search-sheet'

interface AttachmentSheetProps {
  trip: Trip
  field: AttachmentField
  onClose: () => void
}

/** Links a new or an existing album or checklist to `trip`, or removes the link. */
export function AttachmentSheet({ trip, field, onClose }: AttachmentSheetProps) {
  const { t } = useTranslation('trips')
  const openAttachment = useOpenAttachment()
  const { data: options, error } = useAttachmentOptionsQuery(field)
  const createAttachmentMutation = useCreateAttachmentMutation()
  const updateLocalTripFieldsMutation = useUpdateLocalTripFieldsMutation()

  function linkAttachment(id: string | null) {
    updateLocalTripFieldsMutation.mutate({ tripId: trip.id, [field]: id }, { onSuccess: onClose })
  }

  function createAttachment() {
    createAttachmentMutation.mutate({ trip, field }, {
      onSuccess(id) {
        onClose()
        openAttachment(field, id)
      },
    })
  }

  const rows = options && compact([
    { id: 'new', name: t(`attachments.${field}.new`), icon: 'add' as const, onPress: createAttachment },
    trip[field] && { id: 'none', name: t('attachments.unlink'), icon: 'close' as const, onPress: () => linkAttachment(null) },
    ...options.map(({ id, name }) => ({ id, name, icon: ATTACHMENT_ICONS[field], onPress: () => linkAttachment(id) })),
  ])
  return (
    <SearchSheet
      title={t(`attachments.${field}.title`)}
      searchLabel={t('attachments.search')}
      query={{ data: rows?.map(row => ({ ...row, searchText: row.name })), error }}
      renderItem={({ id, name, icon, onPress }) => (
        <ListRow
          icon={icon}
          title={name}
          trailing={id === trip[field] && <Icon name="checkmark" color="accent" />}
          onPress={onPress}
        />
      )}
      onClose={onClose}
    />
  )
}
