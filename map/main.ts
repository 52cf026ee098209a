import 'leaflet/dist/leaflet.css';
import './page.css';
import './symbols/symbols.css';
import { DomUtil, map as createMap } from 'leaflet';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type MapAppMessage } from '../src/domain/mapMessages';
import { mapColors } from '../src/theme/mapColors';
import { connectToApp, postToApp, type AppMessageOf } from './bridge';
import { listenForLongPress } from './longPress';
import { GLYPHS } from './symbols/glyphs';
import { MarkerPane } from './symbols/MarkerPane';
import { PositionMarker } from './symbols/PositionMarker';
import { SymbolLayer } from './symbols/SymbolLayer';
import { mapTexts } from './texts';
import { MAJOR_TOWNS_FILE_NAME, MINOR_TOWN_ZOOM, MINOR_TOWNS_FILE_NAME } from './tileFormat';
import { BaseLayer } from './tiles/BaseLayer';
import { loadTowns } from './tiles/tilePack';
import { convertToPosition, Viewport } from './viewport';

// A font that arrives after the first symbols would make the page lay them out again.
document.fonts.forEach(font => void font.load());

const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
const map = createMap('map', {
  center: [51, 10.4],
  zoom: 6,
  minZoom: MIN_MAP_ZOOM,
  maxZoom: MAX_MAP_ZOOM,
  maxBounds: [
    [-85, -180],
    [85, 180],
  ],
  bounceAtZoomLimits: false,
  zoomControl: false,
  attributionControl: false,
  zoomAnimation: isAnimated,
  fadeAnimation: false,
});
const attribution = DomUtil.create('footer', 'attribution', document.body);
const viewport = new Viewport(map);
const baseLayer = new BaseLayer(mapColors.dark);
const markerPane = new MarkerPane(map);
const userMarker = new PositionMarker(markerPane, 'user-position');
const draftMarker = new PositionMarker(markerPane, 'pin spot draft', GLYPHS.draft);
const symbolLayer = new SymbolLayer(map, markerPane, mapTexts.de, symbol => {
  if (symbol.type === 'cluster') viewport.zoomTo(symbol, symbol.getExpansionZoom());
  else postToApp({ type: 'pinPressed', pin: { kind: symbol.kind, id: symbol.id } });
});
const { model } = symbolLayer;
// Requested early, so that the first layout of the pins already includes the towns.
const majorTownsRequest = loadTowns(MAJOR_TOWNS_FILE_NAME);

function applyAppearance(appearance: Omit<AppMessageOf<'setAppearance'>, 'type'>): void {
  const { theme, language, insets } = appearance;
  const root = document.documentElement;
  const colors = mapColors[theme];
  for (const [name, value] of Object.entries(colors)) {
    root.style.setProperty(`--${name}`, value);
  }
  baseLayer.setColors(colors);

  const texts = mapTexts[language];
  root.lang = language;
  map.getContainer().setAttribute('aria-label', texts.map);
  attribution.textContent = texts.attribution;
  userMarker.setAccessibleName(texts.userPosition);
  draftMarker.setAccessibleName(texts.draftPosition);
  symbolLayer.setTexts(texts);

  attribution.style.bottom = `${insets.bottom}px`;
  attribution.style.left = `${insets.left}px`;
  viewport.insets = insets;
}

function revealSelectedPin(): void {
  const pin = model.findSelectedPin();
  if (pin) viewport.reveal(pin);
}

/** Waits for the app's first view, so that no tile is loaded for a view that nobody sees. */
function showTilePack(): void {
  if (map.hasLayer(baseLayer)) return;
  baseLayer.addTo(map);
  void majorTownsRequest.then(towns => model.addTowns(towns));
}

async function loadMinorTownsOnDemand(): Promise<void> {
  if (map.getZoom() < MINOR_TOWN_ZOOM) return;
  map.off('zoomend', loadMinorTownsOnDemand);
  await majorTownsRequest;
  model.addTowns(await loadTowns(MINOR_TOWNS_FILE_NAME));
}

function handleMessage(message: MapAppMessage): void {
  switch (message.type) {
    case 'setAppearance':
      applyAppearance(message);
      // Other insets move the centre although the map stays where it is.
      reportView();
      return revealSelectedPin();
    case 'setWaters':
      return model.setPins('water', message.waters);
    case 'setSpots':
      return model.setPins('spot', message.spots);
    case 'setShops':
      return model.setPins('shop', message.shops);
    case 'setLayerVisibility':
      return model.setVisibility(message.visibility);
    case 'setUserPosition':
      return userMarker.setPosition(message.position);
    case 'setDraftPosition':
      return draftMarker.setPosition(message.position);
    case 'setSelectedPin':
      model.setSelection(message.pin);
      return revealSelectedPin();
    case 'setView':
      viewport.setView(message.center, message.zoom);
      return showTilePack();
    case 'zoomIn':
      return viewport.zoomBy(1);
    case 'zoomOut':
      return viewport.zoomBy(-1);
  }
}

/** Silent before the app's first view, which the page's default view must not replace. */
function reportView(): void {
  if (!map.hasLayer(baseLayer)) return;
  postToApp({ type: 'viewChanged', center: viewport.getCenter(), zoom: map.getZoom() });
}

let hadMissingTiles: boolean | undefined;

function reportTileStatus(): void {
  if (!map.hasLayer(baseLayer) || baseLayer.isLoading()) return;
  const hasMissingTiles = baseLayer.hasMissingTilesInView(map);
  if (hasMissingTiles !== hadMissingTiles)
    postToApp({ type: 'tileStatusChanged', hasMissingTiles });
  hadMissingTiles = hasMissingTiles;
}

applyAppearance({ theme: 'dark', language: 'de', insets: viewport.insets });
map.getContainer().setAttribute('role', 'region');
map.on('click', ({ latlng }) =>
  postToApp({ type: 'mapPressed', position: convertToPosition(latlng) }),
);
map.on('moveend', reportView);
map.on('zoomend', loadMinorTownsOnDemand);
listenForLongPress(map.getContainer(), event =>
  postToApp({ type: 'longPressed', position: convertToPosition(map.mouseEventToLatLng(event)) }),
);
baseLayer.on('load', reportTileStatus);
map.on('moveend', reportTileStatus);
connectToApp(handleMessage);
