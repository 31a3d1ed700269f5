import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import {
  getLocalhostUrl,
  getLoopbackUrl,
  getSetting,
  loadSettings,
  ROOT_DIRECTORY,
} from '../environment.ts';

loadSettings();

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
// The navigation libraries ship their browser implementations as .web.js files.
const extensions = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];
// Some React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  cacheDir: path.join(ROOT_DIRECTORY, '.data/vite'),
  clearScreen: false,
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'import.meta.env.FAULT_PROXY_URL': JSON.stringify(getLoopbackUrl('FAULT_PROXY_PORT')),
    'import.meta.env.DASHBOARD_URL': JSON.stringify(`${getLocalhostUrl('DASHBOARD_PORT')}/admin/`),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  server: { host: '127.0.0.1', port: Number(getSetting('PREVIEW_PORT')), strictPort: true },
  build: {
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'screen.html'].map(name => path.join(import.meta.dirname, name)),
    },
  },
}));
