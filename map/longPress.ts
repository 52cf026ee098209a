const LONG_PRESS_DELAY_MS = 500;
const MAX_MOVEMENT_PX = 10;

/**
 * Leaflet's `contextmenu` event depends on the platform's gesture, and its `tapHold` option can
 * fire in addition to it. Pointer events behave the same in both WebViews and with a mouse.
 */
export function listenForLongPress(
  element: HTMLElement,
  handleLongPress: (event: PointerEvent) => void,
): void {
  let startEvent: PointerEvent | undefined;
  let timerId: number | undefined;
  let hasFired = false;

  function cancelTimer(): void {
    clearTimeout(timerId);
  }

  element.addEventListener('pointerdown', event => {
    cancelTimer();
    hasFired = false;
    // A second pointer starts a pinch.
    if (!event.isPrimary || event.button !== 0) return;
    startEvent = event;
    timerId = window.setTimeout(() => {
      hasFired = true;
      handleLongPress(event);
    }, LONG_PRESS_DELAY_MS);
  });
  element.addEventListener('pointermove', ({ clientX, clientY }) => {
    if (!startEvent) return;
    const distance = Math.hypot(clientX - startEvent.clientX, clientY - startEvent.clientY);
    if (distance > MAX_MOVEMENT_PX) cancelTimer();
  });
  window.addEventListener('pointerup', cancelTimer);
  window.addEventListener('pointercancel', cancelTimer);
  element.addEventListener('contextmenu', event => event.preventDefault());
  // Releasing a long press must not also count as a press.
  element.addEventListener(
    'click',
    event => {
      if (hasFired) event.stopPropagation();
      hasFired = false;
    },
    { capture: true },
  );
}
