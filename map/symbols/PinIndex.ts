import type { LatLngBounds } from 'leaflet';
import Supercluster from 'supercluster';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type MapPinKind } from '../../src/domain/mapMessages';
import { TILE_SIZE_PX } from '../tiles/drawTile';
import type { Cluster, Pin } from './types';

/** Spots have larger pins and a label at every zoom. */
const CLUSTER_RADIUS_PX: Record<MapPinKind, number> = { water: 46, spot: 64, shop: 46 };

/** Clusters the pins of one kind. Kinds are never mixed, so waters cannot hide a lone spot. */
export class PinIndex {
  private readonly index: Supercluster<Pin>;

  constructor(
    private readonly kind: MapPinKind,
    pins: Pin[],
  ) {
    this.index = new Supercluster<Pin>({
      radius: CLUSTER_RADIUS_PX[kind],
      extent: TILE_SIZE_PX,
      minZoom: MIN_MAP_ZOOM,
      maxZoom: MAX_MAP_ZOOM - 1,
    }).load(
      pins.map(pin => ({
        type: 'Feature',
        properties: pin,
        geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
      })),
    );
  }

  listItems(zoom: number, bounds: LatLngBounds): (Pin | Cluster)[] {
    const items = this.index.getClusters(
      [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      zoom,
    );
    return items.map(({ properties, geometry }) => {
      if (!('cluster' in properties)) return properties;
      const [lon, lat] = geometry.coordinates as [number, number];
      const expansionZoom = this.index.getClusterExpansionZoom(properties.cluster_id);
      return { kind: this.kind, lat, lon, count: properties.point_count, expansionZoom };
    });
  }
}
