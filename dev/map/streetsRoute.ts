import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import type { FastifyInstance } from 'fastify';
import type { Feature } from 'geojson';
import Pbf from 'pbf';

import { STREETS_PATH } from '../panelApi';
import { getFeatureKind } from './streetFeatureKind';

const COORDINATE_SCALE = 1e6;

const TILE_DIRECTORY = path.join(
  createRequire(import.meta.url).resolve('@mapbox/mvt-fixtures/package.json'),
  '../real-world/sanfrancisco',
);

/** `fileName` is `{z}-{x}-{y}.mvt`. */
function readTileFeatures(fileName: string): Feature[] {
  const [zoom = 0, x = 0, y = 0] = path.parse(fileName).name.split('-').map(Number);
  const tile = new VectorTile(new Pbf(readFileSync(path.join(TILE_DIRECTORY, fileName))));
  const features: Feature[] = [];

  for (const layer of Object.values(tile.layers)) {
    for (let index = 0; index < layer.length; index += 1) {
      const feature = layer.feature(index);
      const kind = getFeatureKind(layer.name, String(feature.properties.class ?? ''));
      if (kind !== undefined) {
        const { geometry } = feature.toGeoJSON(x, y, zoom);
        features.push({
          type: 'Feature',
          geometry,
          properties: { kind, name: feature.properties.name },
        });
      }
    }
  }
  return features;
}

/**
 * Merges the nine San Francisco tiles into one GeoJSON text. They exist only at zoom 15, and a
 * vector source draws nothing below its lowest zoom.
 */
function readStreetGeoJson(): string {
  const features = readdirSync(TILE_DIRECTORY).flatMap(readTileFeatures);

  return JSON.stringify({ type: 'FeatureCollection', features }, (_key, value: unknown) =>
    typeof value === 'number' ? Math.round(value * COORDINATE_SCALE) / COORDINATE_SCALE : value,
  );
}

export function registerStreetsRoute(server: FastifyInstance): void {
  let geoJson: string | undefined;

  server.get(STREETS_PATH, (_request, reply) => {
    geoJson ??= readStreetGeoJson();
    return reply.type('application/geo+json').header('cache-control', 'max-age=600').send(geoJson);
  });
}
