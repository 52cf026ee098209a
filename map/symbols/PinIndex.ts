import type { LatLngBounds } from 'leaflet';
import Supercluster from 'supercluster';
import { MAX_MAP_ZOOM, type MapPinKind } from '../../src/domain/mapMessages';
import { TILE_SIZE_PX } from '../tiles/drawTile';
import type { Cluster, Pin } from './types';

type PinFeature = Supercluster.PointFeature<Pin>;

/** Spots have larger pins and a label at every zoom. */
const CLUSTER_RADIUS_PX: Record<MapPinKind, number> = { water: 56, spot: 72, shop: 46 };
const MAX_CLUSTER_ZOOM = MAX_MAP_ZOOM - 1;

/** Clusters one zoom level, because all levels together would delay the first map. */
function createLevel(kind: MapPinKind, features: PinFeature[], zoom: number): Supercluster<Pin> {
  const clusterZoom = Math.min(zoom, MAX_CLUSTER_ZOOM);
  return new Supercluster<Pin>({
    radius: CLUSTER_RADIUS_PX[kind],
    extent: TILE_SIZE_PX,
    minZoom: clusterZoom,
    maxZoom: clusterZoom,
  }).load(features);
}

/** The lowest zoom above `clusterZoom` at which `features` no longer form a single cluster. */
function findExpansionZoom(kind: MapPinKind, features: PinFeature[], clusterZoom: number): number {
  for (let zoom = clusterZoom + 1; zoom <= MAX_CLUSTER_ZOOM; zoom++) {
    const items = createLevel(kind, features, zoom).getClusters([-180, -90, 180, 90], zoom);
    if (items.length > 1) return zoom;
  }
  return MAX_MAP_ZOOM;
}

/** Clusters the pins of one kind. Kinds are never mixed, so waters cannot hide a lone spot. */
export class PinIndex {
  private readonly features: PinFeature[];
  private readonly levelsByZoom = new Map<number, Supercluster<Pin>>();

  constructor(
    private readonly kind: MapPinKind,
    pins: Pin[],
  ) {
    this.features = pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
    }));
  }

  listItems(zoom: number, bounds: LatLngBounds): (Pin | Cluster)[] {
    const { kind } = this;
    const level = this.levelsByZoom.get(zoom) ?? createLevel(kind, this.features, zoom);
    this.levelsByZoom.set(zoom, level);
    const items = level.getClusters(
      [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      zoom,
    );
    return items.map(({ properties, geometry }) => {
      if (!('cluster' in properties)) return properties;
      const [lon, lat] = geometry.coordinates as [number, number];
      const getExpansionZoom = () =>
        findExpansionZoom(kind, level.getLeaves(properties.cluster_id, Infinity), zoom);
      return { kind, lat, lon, count: properties.point_count, getExpansionZoom };
    });
  }
}
