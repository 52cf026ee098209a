import react from '@vitejs/plugin-react';
import { createReadStream, readdirSync } from 'node:fs';
import path from 'node:path';
import { defineConfig, type Connect, type Plugin } from 'vite';
import babel from 'vite-plugin-babel';

// The .web extensions select the libraries' own browser files; the app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-animatable ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** LiteRT finds its WebAssembly by file name, and `publicDir` would put it into the phone bundles. */
function serveLiteRt(): Plugin {
  const wasmDirectory = path.join(import.meta.dirname, '../node_modules/@litertjs/core/wasm');
  function addRoutes({ middlewares }: { middlewares: Connect.Server }) {
    for (const fileName of readdirSync(wasmDirectory)) {
      middlewares.use(`/litert/${fileName}`, (_request, response) => {
        const isWasm = fileName.endsWith('.wasm');
        response.setHeader('Content-Type', isWasm ? 'application/wasm' : 'text/javascript');
        createReadStream(path.join(wasmDirectory, fileName)).pipe(response);
      });
    }
  }
  return { name: 'serve-litert', configureServer: addRoutes, configurePreviewServer: addRoutes };
}

/** The same memoisation that babel.config.js gives the phone bundles. */
const reactCompiler = babel({
  include: /\/src\/(App|components|hooks|navigation|screens)\b/,
  exclude: /\/node_modules\//,
  babelConfig: {
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: ['typescript', 'jsx'] },
    plugins: ['babel-plugin-react-compiler'],
  },
});

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: '../build/assets',
  cacheDir: '../build/vite-cache',
  plugins: [reactCompiler, react(), serveLiteRt()],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    // React Compiler takes most of the build time, which needs no warning.
    rolldownOptions: { moduleTypes, checks: { bundlerTimings: false } },
  },
}));
