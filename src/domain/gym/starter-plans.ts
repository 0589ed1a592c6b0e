import type { RoutineItem } from './routine'

type Targets = Partial<RoutineItem>

const MAIN_LIFT: Targets = { setCount: 3, reps: 6, maxReps: 8, restSec: 150, warmUpCount: 2 }
const FIVE_BY_FIVE: Targets = { setCount: 5, reps: 5, maxReps: 5, restSec: 180, warmUpCount: 2 }
const HEAVY_PULL: Targets = { setCount: 2, reps: 5, maxReps: 5, restSec: 180, warmUpCount: 2 }
const COMPOUND: Targets = { setCount: 3, reps: 8, maxReps: 12, restSec: 120 }
const ISOLATION: Targets = { setCount: 2, reps: 10, maxReps: 15, restSec: 60 }
const BODYWEIGHT: Targets = { setCount: 3, reps: 8, maxReps: 20, restSec: 60 }
const HOLD: Targets = { setCount: 2, reps: 20, maxReps: 60, restSec: 60 }

/** The targets of each routine by catalogue ID, in the order of its exercises. */
export const STARTER_ROUTINES = {
  fullBodyA: {
    'squat-barbell': MAIN_LIFT,
    'bench-press-barbell': MAIN_LIFT,
    'seated-row-cable': COMPOUND,
    'lying-leg-curl-machine': ISOLATION,
    'plank': HOLD,
  },
  fullBodyB: {
    'romanian-deadlift-barbell': MAIN_LIFT,
    'overhead-press-barbell': MAIN_LIFT,
    'lat-pulldown-cable': COMPOUND,
    'leg-press-machine': COMPOUND,
    'bicep-curl-dumbbell': ISOLATION,
  },
  upperA: {
    'bench-press-barbell': MAIN_LIFT,
    'bent-over-row-barbell': MAIN_LIFT,
    'seated-overhead-press-dumbbell': COMPOUND,
    'lat-pulldown-cable': COMPOUND,
    'triceps-pushdown-cable': ISOLATION,
  },
  lowerA: {
    'squat-barbell': MAIN_LIFT,
    'romanian-deadlift-barbell': COMPOUND,
    'leg-extension-machine': ISOLATION,
    'standing-calf-raise-machine': ISOLATION,
    'crunch-cable': ISOLATION,
  },
  upperB: {
    'overhead-press-barbell': MAIN_LIFT,
    'seated-row-cable': COMPOUND,
    'incline-bench-press-dumbbell': COMPOUND,
    'lateral-raise-dumbbell': ISOLATION,
    'bicep-curl-dumbbell': ISOLATION,
  },
  lowerB: {
    'deadlift-barbell': HEAVY_PULL,
    'leg-press-machine': COMPOUND,
    'hip-thrust-barbell': COMPOUND,
    'seated-leg-curl-machine': ISOLATION,
    'plank': HOLD,
  },
  push: {
    'bench-press-barbell': MAIN_LIFT,
    'seated-overhead-press-dumbbell': COMPOUND,
    'incline-bench-press-dumbbell': COMPOUND,
    'lateral-raise-dumbbell': ISOLATION,
    'triceps-rope-pushdown-cable': ISOLATION,
  },
  pull: {
    'bent-over-row-barbell': MAIN_LIFT,
    'lat-pulldown-cable': COMPOUND,
    'face-pull-cable': ISOLATION,
    'bicep-curl-barbell': ISOLATION,
    'hammer-curl-dumbbell': ISOLATION,
  },
  legs: {
    'squat-barbell': MAIN_LIFT,
    'romanian-deadlift-barbell': COMPOUND,
    'leg-press-machine': COMPOUND,
    'lying-leg-curl-machine': ISOLATION,
    'standing-calf-raise-machine': ISOLATION,
  },
  fiveByFiveA: {
    'squat-barbell': FIVE_BY_FIVE,
    'bench-press-barbell': FIVE_BY_FIVE,
    'bent-over-row-barbell': FIVE_BY_FIVE,
  },
  fiveByFiveB: {
    'front-squat-barbell': FIVE_BY_FIVE,
    'overhead-press-barbell': FIVE_BY_FIVE,
    'deadlift-barbell': HEAVY_PULL,
  },
  dumbbellsA: {
    'goblet-squat-dumbbell': COMPOUND,
    'floor-press-dumbbell': COMPOUND,
    'single-arm-row-dumbbell': COMPOUND,
    'lateral-raise-dumbbell': ISOLATION,
    'bicep-curl-dumbbell': ISOLATION,
  },
  dumbbellsB: {
    'romanian-deadlift-dumbbell': COMPOUND,
    'overhead-press-dumbbell': COMPOUND,
    'reverse-lunge-dumbbell': COMPOUND,
    'bent-over-row-dumbbell': COMPOUND,
    'overhead-triceps-extension-dumbbell': ISOLATION,
  },
  noEquipmentA: {
    'squat-bodyweight': BODYWEIGHT,
    'push-up': BODYWEIGHT,
    'glute-bridge': BODYWEIGHT,
    'superman': BODYWEIGHT,
    'plank': HOLD,
  },
  noEquipmentB: {
    'lunge': BODYWEIGHT,
    'pike-push-up': BODYWEIGHT,
    'standing-calf-raise': BODYWEIGHT,
    'dead-bug': BODYWEIGHT,
    'side-plank': HOLD,
  },
} satisfies Record<string, Record<string, Targets>>

export const STARTER_PLANS = {
  fullBody: { daysPerWeek: '2–3', routineKeys: ['fullBodyA', 'fullBodyB'] },
  upperLower: { daysPerWeek: '4', routineKeys: ['upperA', 'lowerA', 'upperB', 'lowerB'] },
  pushPullLegs: { daysPerWeek: '3–6', routineKeys: ['push', 'pull', 'legs'] },
  fiveByFive: { daysPerWeek: '3', routineKeys: ['fiveByFiveA', 'fiveByFiveB'] },
  dumbbells: { daysPerWeek: '2–3', routineKeys: ['dumbbellsA', 'dumbbellsB'] },
  noEquipment: { daysPerWeek: '2–3', routineKeys: ['noEquipmentA', 'noEquipmentB'] },
} as const

export type StarterPlanId = keyof typeof STARTER_PLANS
export const STARTER_PLAN_IDS = Object.keys(STARTER_PLANS) as StarterPlanId[]
