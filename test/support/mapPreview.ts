/** The Leaflet page of the map screen, or the pin picker's if `container` is its dialog. */
export function getMapFrame(container) {
  return container.frameLocator('iframe');
}

/** `name` matches the start of a pin's label, such as "Alter Steg, 4 stars". */
export function getPin(page, name) {
  return getMapFrame(page).getByRole('button', { name });
}

export async function waitForTiles(container) {
  await getMapFrame(container).locator('.leaflet-tile-loaded').first().waitFor();
}
