import type { Airport } from '@airline/domain/airport';
import type { Travels } from '@airline/domain/archive';
import {
  geoAzimuthalEqualArea,
  geoCentroid,
  geoDistance,
  geoNaturalEarth1,
  geoPath,
  type GeoProjection,
} from 'd3-geo';
import type { ReactNode } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/land-110m.json';
import { useTheme } from '@/ui';
import { MAP } from './map-frame';

type Topology = Parameters<typeof feature>[0];
type Point = [number, number];

const land = feature(atlas as unknown as Topology, 'land');

/** Closer than this, the coastlines are too coarse to recognise. */
const CLOSEST_SCALE = 750;
/** Beyond this many radians from the centre, a globe's rim distorts more than a flat map does. */
const WIDEST_GLOBE = 1.1;

const positionOf = ({ longitude, latitude }: Airport): Point => [longitude, latitude];

function projectionFor(
  arcs: { type: 'MultiLineString'; coordinates: Point[][] },
  places: Point[],
): GeoProjection {
  const { width, height, margin } = MAP;
  const centre = geoCentroid({ type: 'MultiPoint', coordinates: places });
  const worldwide = places.some((place) => geoDistance(place, centre) > WIDEST_GLOBE);
  const projection = worldwide
    ? geoNaturalEarth1().rotate([-centre[0], 0])
    : geoAzimuthalEqualArea().rotate([-centre[0], -centre[1]]);
  projection.fitExtent(
    [
      [margin, margin],
      [width - margin, height - margin],
    ],
    arcs,
  );
  if (projection.scale() > CLOSEST_SCALE) projection.scale(CLOSEST_SCALE).translate([width / 2, height / 2]);
  return projection.clipExtent([
    [0, 0],
    [width, height],
  ]);
}

/** An airport is named unless its name would run into one that is there already. */
function pinsOf(
  airports: Airport[],
  project: GeoProjection,
): { code: string; x: number; y: number; named: boolean }[] {
  const pins: ReturnType<typeof pinsOf> = [];
  for (const airport of airports) {
    const [x, y] = project(positionOf(airport)) ?? [0, 0];
    const crowded = pins.some((pin) => pin.named && Math.abs(pin.x - x) < 28 && Math.abs(pin.y - y) < 14);
    pins.push({ code: airport.code, x, y, named: !crowded });
  }
  return pins;
}

export default function RouteMap({ airports, routes }: Pick<Travels, 'airports' | 'routes'>): ReactNode {
  const { colors } = useTheme();
  const arcs = {
    type: 'MultiLineString' as const,
    coordinates: routes.map((route) => route.map(positionOf)),
  };
  const projection = projectionFor(arcs, airports.map(positionOf));
  const draw = geoPath(projection).digits(1);
  const pins = pinsOf(airports, projection);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${MAP.width} ${MAP.height}`}>
      <Path d={draw(land) ?? ''} fill={colors.text} opacity={0.13} />
      <Path d={draw(arcs) ?? ''} fill="none" stroke={colors.aurora} strokeWidth={1.5} strokeLinecap="round" />
      {pins.map(({ code, x, y }) => (
        <Circle key={code} cx={x} cy={y} r={3} fill={colors.text} stroke={colors.night} />
      ))}
      {pins
        .filter(({ named }) => named)
        .map(({ code, x, y }) => (
          <Text
            key={code}
            x={x}
            y={y - 7}
            fill={colors.text}
            fontSize={10}
            fontWeight="600"
            fontFamily="system-ui"
            textAnchor="middle"
          >
            {code}
          </Text>
        ))}
    </Svg>
  );
}
