// Builds the app for a browser through react-native-web.
import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const here = path => fileURLToPath(new URL(path, import.meta.url));
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx']
  .flatMap(one => [`.web${one}`])
  .concat('.tsx', '.ts', '.mjs', '.js', '.jsx', '.json');
const moduleTypes = { '.js': 'jsx' };
const ANIMATED_LIBRARY =
  /node_modules\/react-native-(gesture-handler|reanimated|worklets|actions-sheet|keyboard-controller)\//;
const HOLDS_WORKLETS = /worklet|useAnimated|useDerivedValue|Gesture/;

// Without this plugin an animated style never learns what it depends on, and silently stays still.
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const [file] = id.split('?');
    const ours = !file.includes('node_modules');
    if (
      !/\.[jt]sx?$/.test(file) ||
      !(ours || ANIMATED_LIBRARY.test(file)) ||
      !HOLDS_WORKLETS.test(code)
    )
      return null;
    const result = await transformAsync(code, {
      filename: file,
      babelrc: false,
      configFile: false,
      parserOpts: {
        plugins: file.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
      },
      plugins: [
        [
          'react-native-worklets/plugin',
          { omitNativeOnlyData: true, disableSourceMaps: true },
        ],
      ],
    });
    return { code: result.code, map: null };
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  const address = {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? 5173),
    strictPort: true,
  };
  return {
    root: here('.'),
    plugins: [worklets],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [worklets],
        resolve: { extensions },
        moduleTypes,
        transform: { define },
      },
    },
    build: {
      outDir: here('../dist/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
    server: address,
    preview: address,
  };
});
