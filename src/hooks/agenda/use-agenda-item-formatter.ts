import type { AgendaItem } from '@/domain/agenda/agenda-item'
import { compact } from 'es-toolkit/array/compact'
import { uniq } from 'es-toolkit/array/uniq'
import { useTranslation } from 'react-i18next'
import { useFormatters } from '@/hooks/use-formatters'

/** A done task is only called done, because the Spanish word for a task means "pending". */
function isKindShown({ kind, isDone }: AgendaItem): boolean {
  return !(kind === 'task' && isDone)
}

/** Returns a function that describes an item beneath its title, as in "09:00–10:30 · Class · B12". */
export function useAgendaItemFormatter() {
  const { t } = useTranslation('agenda')
  const { formatDate, formatMinuteOfDay } = useFormatters()

  function formatTime({ kind, time, missedDate, isDone }: AgendaItem) {
    if (missedDate)
      return t(isDone ? 'wasDue' : 'overdueSince', { date: formatDate(missedDate, 'short') })
    if (time)
      return uniq([time.startMinute, time.endMinute]).map(formatMinuteOfDay).join('–')
    return kind === 'task' || kind === 'routine' ? null : t('allDay')
  }

  return (item: AgendaItem) => compact([
    formatTime(item),
    item.kind !== 'event' && isKindShown(item) && t(`kinds.${item.kind}`),
    item.detail,
    item.isDone && t('done'),
  ]).join(' · ')
}
