import type { ScreenProps } from '@/config/routes'
import type { BodyRegion } from '@/domain/gym/exercise'
import { useTranslation } from 'react-i18next'
import { BodyFigure, ShadeLegendItem, ShadeSwatch } from '@/components/gym/body-figure'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { QueryState } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { Text } from '@/components/ui/text'
import { SHADE_LEVELS } from '@/domain/gym/body-map'
import { useRegionLoadsQuery } from '@/hooks/queries/records'

export function BodyMapScreen({ navigation }: ScreenProps<'BodyMap'>) {
  const { t } = useTranslation('gym')
  const query = useRegionLoadsQuery()
  const openLibrary = (region: BodyRegion) => navigation.navigate('ExerciseLibrary', { region })
  return (
    <Screen title={t('bodyMap.title')} subtitle={t('bodyMap.subtitle')}>
      <QueryState query={query} isFullScreen>
        {loads => (
          <>
            <Card>
              <BodyFigure shades={loads} scale={0.72} onPressRegion={openLibrary} />
              <Row gap="md" justify="center" isWrapping>
                {SHADE_LEVELS.map(level => (
                  <ShadeLegendItem key={level} shadeLevel={level} label={t(`bodyMap.legend.${level}`)} />
                ))}
              </Row>
              <Text variant="caption" color="textSecondary" isCentered>{t('bodyMap.explanation')}</Text>
            </Card>
            <SectionHeader title={t('bodyMap.leastTrained')} />
            <Card isList>
              {loads.map(({ region, setCount, shadeLevel }) => (
                <ListRow
                  key={region}
                  title={t(`regions.${region}`)}
                  value={t('setCount', { count: setCount })}
                  leading={<ShadeSwatch shadeLevel={shadeLevel} />}
                  hasChevron
                  onPress={() => openLibrary(region)}
                />
              ))}
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  )
}
