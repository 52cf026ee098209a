import { type TileData, type TownRow } from '../tileFormat';

declare global {
  interface Window {
    registerTile: (key: string, data: TileData) => void;
    registerTowns: (towns: TownRow[]) => void;
  }
}

export type TilePaths = Map<string, Path2D>;

const registeredTiles = new Map<string, TilePaths>();
const tileRequests = new Map<string, Promise<TilePaths | undefined>>();

window.registerTile = (key, data) => {
  const paths = Object.entries(data).map(([layer, path]) => [layer, new Path2D(path)] as const);
  registeredTiles.set(key, new Map(paths));
};

/** Resolves when the script has run or has failed to load. */
function runScript(fileName: string): Promise<void> {
  return new Promise(resolve => {
    const script = document.createElement('script');
    script.src = `tiles/${fileName}`;
    script.onload = script.onerror = () => {
      script.remove();
      resolve();
    };
    document.head.append(script);
  });
}

/** Resolves to undefined if the pack has no tile `key`. */
export function loadTile(key: string): Promise<TilePaths | undefined> {
  const request =
    tileRequests.get(key) ?? runScript(`${key}.js`).then(() => registeredTiles.get(key));
  tileRequests.set(key, request);
  return request;
}

/** The scripts share one callback, so await one file before requesting the next. */
export function loadTowns(fileName: string): Promise<TownRow[]> {
  return new Promise(resolve => {
    window.registerTowns = resolve;
    void runScript(fileName);
  });
}
