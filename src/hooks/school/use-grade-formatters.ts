import type { GradeScale } from '@/domain/school/grade-scale'
import type { SubjectOverview } from '@/domain/school/grades'
import { useTranslation } from 'react-i18next'
import { LETTER_GRADES } from '@/domain/school/grade-scale'
import { computeTargetStatus } from '@/domain/school/grade-target'
import { useFormatters } from '@/hooks/use-formatters'

export function useGradeFormatters() {
  const { t } = useTranslation('school')
  const { formatNumber } = useFormatters()
  const appendUnit = (value: string, { kind }: GradeScale) => kind === 'percentage' ? t('scale.percent', { value }) : value

  /** A converted value between two letters shows as its grade points. */
  function formatGrade(value: number, scale: GradeScale): string {
    const letterGrade = scale.kind === 'letters' ? LETTER_GRADES.find(grade => grade.value === value) : undefined
    return letterGrade?.letter ?? appendUnit(formatNumber(value), scale)
  }

  return {
    formatGrade,
    /** Two decimals, or "—" without an average. */
    formatAverage: (average: number | null, scale: GradeScale) =>
      average === null ? '—' : appendUnit(formatNumber(average, 2), scale),
    /** "Target 7 · You need 6.4 on the rest", or null without a target. */
    formatTarget(subject: SubjectOverview, scale: GradeScale): string | null {
      if (subject.targetValue === null)
        return null
      const status = computeTargetStatus(subject, subject.targetValue, scale)
      const statusText = status.state === 'reachable'
        ? t('target.reachable', { grade: formatGrade(status.requiredValue, scale) })
        : t(`target.${status.state}`)
      return `${t('target.value', { grade: formatGrade(subject.targetValue, scale) })} · ${statusText}`
    },
  }
}
