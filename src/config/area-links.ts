import type { IconName } from './icon-name'
import type { RouteTarget } from './routes'

/** The icon and first screen of each area. */
export const AREA_LINKS = {
  agenda: { icon: 'calendar-outline', target: { name: 'Agenda' } },
  albums: { icon: 'images-outline', target: { name: 'Albums' } },
  cardio: { icon: 'pulse-outline', target: { name: 'Cardio' } },
  focus: { icon: 'hourglass-outline', target: { name: 'Focus' } },
  goals: { icon: 'flag-outline', target: { name: 'Goals' } },
  gym: { icon: 'barbell-outline', target: { name: 'Gym' } },
  habits: { icon: 'checkmark-circle-outline', target: { name: 'Habits' } },
  journal: { icon: 'happy-outline', target: { name: 'Journal' } },
  notes: { icon: 'document-text-outline', target: { name: 'Notes' } },
  school: { icon: 'school-outline', target: { name: 'School' } },
  shopping: { icon: 'cart-outline', target: { name: 'Shopping' } },
  study: { icon: 'timer-outline', target: { name: 'Study' } },
  tasks: { icon: 'checkbox-outline', target: { name: 'Tasks' } },
  trips: { icon: 'airplane-outline', target: { name: 'Trips' } },
} satisfies Record<string, { icon: IconName, target: RouteTarget }>
