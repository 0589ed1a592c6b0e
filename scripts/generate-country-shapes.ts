import type { Feature, MultiPolygon, Polygon } from 'geojson'
import type { GeometryCollection, Topology } from 'topojson-specification'
import type { CountryShape, WorldShapes } from '@/domain/trips/countries'
import { writeFileSync } from 'node:fs'
import { geoCentroid, geoDistance, geoNaturalEarth1, geoPath } from 'd3-geo'
import { maxBy, round, sumBy } from 'es-toolkit'
import { getAlpha2Codes, numericToAlpha2 } from 'i18n-iso-countries'
import { feature } from 'topojson-client'

type Coordinates = [longitude: number, latitude: number]

const SHAPES_PATH = 'src/assets/country-shapes.json'
const MAP_WIDTH = 1000
const MAP_HEIGHT = 520
/** In square map units. A smaller country also gets a marker. */
const MIN_VISIBLE_AREA = 15
const MAX_TERRITORY_RADIUS_RADIANS = 0.1

/** Shapes that have no ISO 3166-1 numeric code in world-atlas. */
const CODE_BY_SHAPE_NAME: Record<string, string> = { 'Kosovo': 'XK', 'N. Cyprus': 'CY', 'Somaliland': 'SO' }

/** Territories that world-atlas draws as polygons of another country. */
const TERRITORY_BY_PARENT_CODE: Record<string, string> = { FR: 'GF', NO: 'SJ' }

/** Countries without a shape of their own at 1:50m. */
const COORDINATES_BY_CODE: Record<string, Coordinates> = {
  BQ: [-68.3, 12.2],
  BV: [3.4, -54.4],
  CC: [96.9, -12.2],
  CX: [105.6, -10.5],
  GF: [-53.1, 3.9],
  GI: [-5.4, 36.1],
  GP: [-61.6, 16.2],
  MQ: [-61, 14.6],
  RE: [55.5, -21.1],
  SJ: [18, 78.6],
  TK: [-171.8, -9.2],
  TV: [179.2, -8.5],
  UM: [166.6, 19.3],
  YT: [45.2, -12.8],
}

const projection = geoNaturalEarth1().fitSize([MAP_WIDTH, MAP_HEIGHT], { type: 'Sphere' })
const pathGenerator = geoPath(projection).digits(1)

function getPolygonCode(polygon: Polygon, countryCode: string): string {
  const territoryCode = TERRITORY_BY_PARENT_CODE[countryCode]
  const isTerritory = territoryCode !== undefined
    && geoDistance(geoCentroid(polygon), COORDINATES_BY_CODE[territoryCode]!) < MAX_TERRITORY_RADIUS_RADIANS
  return isTerritory ? territoryCode : countryCode
}

function listPolygons(topology: Topology) {
  const { features } = feature(topology, topology.objects.countries as GeometryCollection)
  return (features as Feature<Polygon | MultiPolygon, { name: string }>[]).flatMap(({ id, properties, geometry }) => {
    const countryCode = (id === undefined ? CODE_BY_SHAPE_NAME[properties.name] : numericToAlpha2(id)) ?? ''
    return (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates).map((coordinates) => {
      const polygon: Polygon = { type: 'Polygon', coordinates }
      return { ...polygon, code: getPolygonCode(polygon, countryCode) }
    })
  })
}

const drawnPolygons = listPolygons(require('world-atlas/countries-110m.json'))
const detailedPolygons = listPolygons(require('world-atlas/countries-50m.json'))

function projectMarker(code: string) {
  const largestPolygon = maxBy(detailedPolygons.filter(polygon => polygon.code === code), pathGenerator.area)
  const [x, y] = projection(COORDINATES_BY_CODE[code] ?? geoCentroid(largestPolygon!))!
  return { x: round(x, 1), y: round(y, 1) }
}

function projectCountry(code: string): CountryShape {
  const polygons = drawnPolygons.filter(polygon => polygon.code === code)
  return {
    code,
    path: polygons.map(polygon => pathGenerator(polygon)).join(''),
    marker: sumBy(polygons, pathGenerator.area) < MIN_VISIBLE_AREA ? projectMarker(code) : null,
  }
}

const countries = Object.keys(getAlpha2Codes()).map(projectCountry)
writeFileSync(SHAPES_PATH, `${JSON.stringify({ width: MAP_WIDTH, height: MAP_HEIGHT, countries } satisfies WorldShapes)}\n`)
console.log(`Wrote ${countries.length} countries to ${SHAPES_PATH}`)
