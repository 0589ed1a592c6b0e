import type { Muscle } from './exercise'

// Normalised English and Spanish words. "lat" and "ab" are absent, because they also start "lateral" and "abduction".
const MUSCLE_WORDS: [muscles: Muscle[], words: string[]][] = [
  [['chest'], ['chest', 'pecs', 'pecho', 'pectoral', 'pectorales']],
  [['front-delts', 'side-delts', 'rear-delts'], ['shoulder', 'shoulders', 'delts', 'hombro', 'hombros', 'deltoides']],
  [['traps'], ['traps', 'trapezius', 'trapecio', 'trapecios']],
  [['lats'], ['lats', 'dorsal', 'dorsales']],
  [['lats', 'upper-back', 'lower-back'], ['back', 'espalda']],
  [['lower-back'], ['lumbar', 'lumbares']],
  [['biceps'], ['bicep', 'biceps']],
  [['triceps'], ['tricep', 'triceps']],
  [['forearms'], ['forearm', 'forearms', 'antebrazo', 'antebrazos']],
  [['biceps', 'triceps', 'forearms'], ['arms', 'brazos']],
  [['abs'], ['abs', 'abdominals', 'abdomen', 'abdominal', 'abdominales']],
  [['obliques'], ['obliques', 'oblicuos']],
  [['abs', 'obliques'], ['core']],
  [['serratus'], ['serratus', 'serrato']],
  [['glutes'], ['glute', 'glutes', 'gluteo', 'gluteos']],
  [['abductors'], ['abductors', 'abductores']],
  [['adductors'], ['adductors', 'aductores']],
  [['quads'], ['quad', 'quads', 'quadriceps', 'cuadriceps']],
  [['hamstrings'], ['hamstring', 'hamstrings', 'isquios', 'isquiotibiales', 'femoral', 'femorales']],
  [['calves'], ['calf', 'calves', 'gemelo', 'gemelos', 'pantorrilla', 'pantorrillas']],
  [['quads', 'hamstrings', 'glutes', 'calves'], ['legs', 'piernas']],
  [['tibialis'], ['shins', 'tibiales']],
  [['neck'], ['neck', 'cuello']],
]

/** The muscles that `word` names, or none. */
export function listNamedMuscles(word: string): Muscle[] {
  return MUSCLE_WORDS.find(([, words]) => words.includes(word))?.[0] ?? []
}
