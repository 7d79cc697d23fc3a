import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// The .web extensions select the libraries' own browser files. The app has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const MODULE_TYPES = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => {
  const define = {global: 'globalThis', __DEV__: String(mode === 'development')};
  return {
    root: import.meta.dirname,
    cacheDir: '../../build/vite-cache',
    logLevel: 'warn',
    envPrefix: 'LAYLAK_',
    plugins: [react()],
    define,
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
      // Vite's default also reads jsnext:main, which would load a second copy of moment.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      include: ['react-native-svg'],
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: MODULE_TYPES,
        transform: {define},
      },
    },
    build: {
      outDir: '../../build/browser',
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 8000,
      rolldownOptions: {moduleTypes: MODULE_TYPES},
    },
  };
});
