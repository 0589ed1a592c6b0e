export function getDayPeriod(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours()
  if (hour >= 4 && hour < 12)
    return 'morning'
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening'
}
