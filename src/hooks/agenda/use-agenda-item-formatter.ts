import type { AgendaItem } from '@/domain/agenda/agenda-item'
import { compact } from 'es-toolkit/array/compact'
import { uniq } from 'es-toolkit/array/uniq'
import { useTranslation } from 'react-i18next'
import { useFormatters } from '@/hooks/use-formatters'

/** Returns a function that describes an item beneath its title, as in "09:00–10:30 · Class · B12". */
export function useAgendaItemFormatter() {
  const { t } = useTranslation('agenda')
  const { formatMinuteOfDay } = useFormatters()

  return ({ kind, time, detail, isDone }: AgendaItem) => compact([
    time ? uniq([time.startMinute, time.endMinute]).map(formatMinuteOfDay).join('–') : t('allDay'),
    kind !== 'event' && t(`kinds.${kind}`),
    detail,
    isDone && t('done'),
  ]).join(' · ')
}
