import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'
import { listExerciseSetCounts } from '@/db/gym/summaries'
import { getTrailingRange, toTimeRange } from '@/domain/date'
import { BODY_MAP_DAY_COUNT, computeRegionLoads } from '@/domain/gym/body-map'

export async function loadRegionLoads(executor: SqlExecutor, todayDate: LocalDate) {
  const range = toTimeRange(getTrailingRange(todayDate, BODY_MAP_DAY_COUNT))
  const [setCounts = []] = await listExerciseSetCounts(executor, [range])
  return computeRegionLoads(setCounts)
}
