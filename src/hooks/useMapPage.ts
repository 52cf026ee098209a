import { useCallback, useEffect, useRef, useState } from 'react';
import type { Coordinates } from '../domain/geography';
import {
  parseMapPageMessage,
  type MapAppMessage,
  type MapPinReference,
} from '../domain/mapMessages';
import type { MapView } from '../domain/mapView';
import type { WebPageHandle } from '../platform/views';
import { useThemeName } from '../theme/themeContext';
import { useLocale } from './useLocale';

type Payload<Type> = Omit<Extract<MapAppMessage, { type: Type }>, 'type'>;

/** What the page shows. Each value is sent when its identity changes, so keep them stable. */
interface MapContent {
  topInset?: number;
  bottomInset?: number;
  waters: Payload<'setWaters'>['waters'];
  spots?: Payload<'setSpots'>['spots'];
  shops?: Payload<'setShops'>['shops'];
  visibility?: Payload<'setLayerVisibility'>['visibility'];
  userPosition?: Coordinates | null;
  draftPosition?: Coordinates | null;
  selectedPin?: MapPinReference | null;
}

interface MapPageOptions extends MapContent {
  initialView: MapView;
  onPinPress(pin: MapPinReference): void;
  onPress(position: Coordinates): void;
  onLongPress(position: Coordinates): void;
}

type PostMessage = (message: MapAppMessage) => void;

/** Leaves out the fields that the page does not draw, such as a spot's note. */
function toPin({ id, name, lat, lon }: MapContent['waters'][number]) {
  return { id, name, lat, lon };
}

/** `post` changes with each page load, which sends everything again, in the order of the effects. */
function useContentMessages(post: PostMessage | null, getView: () => MapView, content: MapContent) {
  const { topInset: top = 0, bottomInset: bottom = 0, waters, spots, shops, visibility } = content;
  const { userPosition = null, draftPosition = null, selectedPin = null } = content;
  const theme = useThemeName();
  const { language } = useLocale();

  useEffect(() => {
    post?.({ type: 'setAppearance', theme, language, insets: { top, bottom, left: 0, right: 0 } });
  }, [post, theme, language, top, bottom]);
  useEffect(() => post?.({ type: 'setView', ...getView() }), [post, getView]);
  useEffect(
    () => visibility && post?.({ type: 'setLayerVisibility', visibility }),
    [post, visibility],
  );
  useEffect(() => post?.({ type: 'setWaters', waters: waters.map(toPin) }), [post, waters]);
  useEffect(() => {
    const pins = spots?.map(spot => ({ ...toPin(spot), rating: spot.rating }));
    post?.({ type: 'setSpots', spots: pins ?? [] });
  }, [post, spots]);
  useEffect(() => post?.({ type: 'setShops', shops: shops?.map(toPin) ?? [] }), [post, shops]);
  useEffect(
    () => post?.({ type: 'setUserPosition', position: userPosition }),
    [post, userPosition],
  );
  useEffect(
    () => post?.({ type: 'setDraftPosition', position: draftPosition }),
    [post, draftPosition],
  );
  useEffect(() => post?.({ type: 'setSelectedPin', pin: selectedPin }), [post, selectedPin]);
}

/** Keeps the Leaflet page in step with `options`, across reloads. Pass the result to `MapPage`. */
export function useMapPage(options: MapPageOptions) {
  const pageRef = useRef<WebPageHandle>(null);
  const viewRef = useRef(options.initialView);
  const [mountCount, setMountCount] = useState(0);
  const [connection, setConnection] = useState<{ post: PostMessage } | null>(null);
  const [zoom, setZoom] = useState(options.initialView.zoom);
  const [hasMissingTiles, setHasMissingTiles] = useState(false);
  const post = connection?.post ?? null;
  const getView = useCallback(() => viewRef.current, []);
  useContentMessages(post, getView, options);

  function storeView({ center, zoom: viewZoom }: MapView) {
    viewRef.current = { center: { lat: center.lat, lon: center.lon }, zoom: viewZoom };
    setZoom(viewZoom);
  }

  function connectToPage() {
    setConnection({
      post(message) {
        pageRef.current?.postMessage(JSON.stringify(message));
      },
    });
  }

  function handleMessage(json: string) {
    const message = parseMapPageMessage(json);
    switch (message?.type) {
      case 'ready':
        return connectToPage();
      case 'viewChanged':
        return storeView(message);
      case 'tileStatusChanged':
        return setHasMissingTiles(message.hasMissingTiles);
      case 'pinPressed':
        return options.onPinPress(message.pin);
      case 'mapPressed':
        return options.onPress(message.position);
      case 'longPressed':
        return options.onLongPress(message.position);
    }
  }

  function handleTermination() {
    setConnection(null);
    setMountCount(count => count + 1);
  }

  return {
    isReady: post !== null,
    zoom,
    hasMissingTiles,
    mountCount,
    viewProps: { ref: pageRef, onMessage: handleMessage, onTerminated: handleTermination },
    getView,
    /** Before the page is ready, this replaces the view that it starts with. */
    setView(view: MapView) {
      storeView(view);
      post?.({ type: 'setView', ...getView() });
    },
    zoomIn: () => post?.({ type: 'zoomIn' }),
    zoomOut: () => post?.({ type: 'zoomOut' }),
  };
}

export type MapPageController = ReturnType<typeof useMapPage>;
