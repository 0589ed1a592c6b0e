import { createTestContext } from '@test/support/test-context'
import { uniq } from 'es-toolkit'
import { listRoutines } from '@/db/gym/routines'
import { STARTER_PLAN_IDS } from '@/domain/gym/starter-plans'
import { addStarterPlan, loadStarterPlan } from './starter-plans'

describe('starter plans', () => {
  it('add each of their routines once', async () => {
    const context = await createTestContext()

    for (const planId of [...STARTER_PLAN_IDS, ...STARTER_PLAN_IDS])
      await addStarterPlan(context, planId)

    expect(await listRoutines(context.database)).toHaveLength(15)
  })

  it.each([['dumbbells', 'dumbbell'], ['noEquipment', 'bodyweight']] as const)('limit %s to %s', async (planId, equipment) => {
    const routines = await loadStarterPlan((await createTestContext()).database, planId)

    expect(uniq(routines.flatMap(routine => routine.items.map(item => item.equipment)))).toEqual([equipment])
  })
})
