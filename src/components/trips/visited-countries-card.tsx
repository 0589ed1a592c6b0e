import { union } from 'es-toolkit/array/union'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Metric } from '@/components/ui/metric'
import { QueryFallback } from '@/components/ui/query-state'
import { SPACING } from '@/config/tokens'
import { useMarkCountryMutation, useVisitedCountriesQuery } from '@/hooks/queries/trips'
import { useCountries } from '@/hooks/trips/use-countries'
import { CountrySheet } from './country-sheet'
import { WorldMap } from './world-map'

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  summary: { padding: SPACING.lg, paddingBottom: SPACING.sm },
})

export function VisitedCountriesCard() {
  const { t } = useTranslation('trips')
  const countries = useCountries()
  const query = useVisitedCountriesQuery()
  const markCountryMutation = useMarkCountryMutation()
  const [isListOpen, setIsListOpen] = useState(false)
  if (!query.data)
    return <QueryFallback query={query} />

  const { tripCodes, markedCodes } = query.data
  const visitedCodes = union(tripCodes, markedCodes)
  const visitedNames = countries.filter(country => visitedCodes.includes(country.code)).map(country => country.name)
  return (
    <Card style={styles.card}>
      <Row isWrapping style={styles.summary}>
        <Metric
          title={t('countries.visited')}
          value={t('countries.progress', { visitedCount: visitedCodes.length, totalCount: countries.length })}
        />
        <Button label={t('countries.title')} icon="list" variant="secondary" isCompact onPress={() => setIsListOpen(true)} />
      </Row>
      <WorldMap label={[t('countries.map'), ...visitedNames].join(', ')} visitedCodes={visitedCodes} />
      {isListOpen && (
        <CountrySheet
          title={t('countries.visited')}
          selectedCodes={visitedCodes}
          lockedCodes={tripCodes}
          onToggle={code => markCountryMutation.mutate({ code, isMarked: !markedCodes.includes(code) })}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Card>
  )
}
