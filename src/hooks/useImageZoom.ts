import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  constrainZoom,
  FITTED_ZOOM,
  scaleZoom,
  type Offset,
  type Size,
  type Zoom,
} from '../domain/imageZoom';
import { useReducedMotion } from './useReducedMotion';

const DOUBLE_TAP_FACTOR = 3;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const TRANSITION_MS = 180;

/** Pinch, pan and double tap on an image that is fitted into `viewport`. */
export function useImageZoom(image: Size, viewport: Size) {
  const isMotionReduced = useReducedMotion();
  const zoomRef = useRef(FITTED_ZOOM);
  const [settledScale, setSettledScale] = useState(FITTED_ZOOM.scale);
  const [values] = useState(() => ({
    x: new Animated.Value(FITTED_ZOOM.x),
    y: new Animated.Value(FITTED_ZOOM.y),
    scale: new Animated.Value(FITTED_ZOOM.scale),
  }));

  function setZoom(zoom: Zoom) {
    zoomRef.current = constrainZoom(zoom, image, viewport);
    values.x.setValue(zoomRef.current.x);
    values.y.setValue(zoomRef.current.y);
    values.scale.setValue(zoomRef.current.scale);
  }

  function animateZoom(zoom: Zoom) {
    const target = constrainZoom(zoom, image, viewport);
    const options = { duration: isMotionReduced ? 0 : TRANSITION_MS, useNativeDriver: true };
    zoomRef.current = target;
    setSettledScale(target.scale);
    Animated.parallel([
      Animated.timing(values.x, { ...options, toValue: target.x }),
      Animated.timing(values.y, { ...options, toValue: target.y }),
      Animated.timing(values.scale, { ...options, toValue: target.scale }),
    ]).start();
  }

  function toOffset(x: number, y: number): Offset {
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      setZoom(scaleZoom(zoomRef.current, scaleChange, toOffset(focalX, focalY))),
    onDeactivate: () => setSettledScale(zoomRef.current.scale),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate({ changeX, changeY }) {
      const { scale, x, y } = zoomRef.current;
      setZoom({ scale, x: x + changeX, y: y + changeY });
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) =>
      animateZoom(
        zoomRef.current.scale > FITTED_ZOOM.scale
          ? FITTED_ZOOM
          : scaleZoom(zoomRef.current, DOUBLE_TAP_FACTOR, toOffset(x, y)),
      ),
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }],
    settledScale,
    zoomBy: (factor: number) => animateZoom(scaleZoom(zoomRef.current, factor, { x: 0, y: 0 })),
  };
}
