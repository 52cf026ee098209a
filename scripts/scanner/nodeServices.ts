import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import sharp from 'sharp';
import { createLiteRtRuntime } from '../../dev/standIns/liteRtRuntime';
import type { MemoryFileStore } from '../../dev/standIns/memoryFileStore';
import type { ImageResizer, TensorRuntime } from '../../src/platform/media';
import { PROJECT_DIRECTORY } from '../paths';

/** Evaluates LiteRT's Emscripten loader, a classic script that `require` would treat as a module. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nglobalThis.ModuleFactory = ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname'], { filename: scriptPath });
  runScript(createRequire(scriptPath), path.dirname(scriptPath));
}

/** LiteRT supports only browsers, so this adds the globals of a web worker to the process. */
export function createNodeTensorRuntime(): TensorRuntime {
  Object.assign(globalThis, { self: globalThis, importScripts });
  return createLiteRtRuntime({
    wasmDirectory: path.join(PROJECT_DIRECTORY, 'node_modules', '@litertjs', 'core', 'wasm'),
    locateModel: assetPath => readFileSync(path.join(PROJECT_DIRECTORY, 'assets', assetPath)),
  });
}

const SHARP_OPTIONS_BY_MODE = {
  contain: { fit: 'inside', withoutEnlargement: true },
  cover: { fit: 'outside' },
  stretch: { fit: 'fill' },
} as const;

export function createSharpImageResizer(files: MemoryFileStore): ImageResizer {
  return {
    async resize(sourcePath, { sizePx, mode, quality }) {
      const jpegBuffer = await sharp(files.readBytes(sourcePath), { failOn: 'error' })
        .autoOrient()
        .resize(sizePx, sizePx, SHARP_OPTIONS_BY_MODE[mode])
        .flatten({ background: 'white' })
        .jpeg({ quality })
        .toBuffer();
      return files.writeTemporaryFile('jpg', new Uint8Array(jpegBuffer));
    },
  };
}
