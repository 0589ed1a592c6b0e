import type { Trip } from '@/domain/trips/trip'
import { useTranslation } from 'react-i18next'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { ATTACHMENT_FIELDS, ATTACHMENT_ICONS } from '@/domain/trips/attachment'
import { useOpenAttachment } from '@/hooks/trips/use-open-attachment'
/** Opens the trip's packing checklist and album. The trip's menu links them. */
export function AttachmentChips({ trip }: { trip: Trip }) {
  const { t } = useTranslation('trips')
  const openAttachment = useOpenAttachment()
  const linkedFields = ATTACHMENT_FIELDS.filter(field => trip[field] !== null)
  return linkedFields.length > 0 && (
    <ChipGroup isScrollable>
      {linkedFields.map(field => (
        <Chip
          key={field}
          icon={ATTACHMENT_ICONS[field]}
          label={t(`attachments.${field}.title`)}
          onPress={() => openAttachment(field, trip[field]!)}
        />
      ))}
    </ChipGroup>
  )
}
