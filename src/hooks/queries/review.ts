import type { ReviewPeriod } from '@/domain/review/review-period'
import { useTodayDate } from '@/hooks/use-clock'
import { rootKeys } from '@/lib/query-keys'
import { loadMoodPatterns } from '@/services/review/load-patterns'
import { loadReview } from '@/services/review/load-review'
import { useServiceQuery } from './base'

export function useReviewQuery(period: ReviewPeriod) {
  return useServiceQuery([...rootKeys.review, 'period', period, useTodayDate()], context => loadReview(context, period))
}

export function useMoodPatternsQuery() {
  return useServiceQuery([...rootKeys.review, 'patterns', useTodayDate()], loadMoodPatterns)
}
