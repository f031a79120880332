import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../scripts/programs.mjs';

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 90000,
  expect: { timeout: 10000 },
  reporter: 'line',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: 'npx vite preview --config preview/vite.config.mjs',
    cwd: '..',
    env: { PORT: String(port) },
    url: `http://127.0.0.1:${port}`,
  },
});
