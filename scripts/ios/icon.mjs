// Draws the app icon, light and dark: a light bulb whose filament is a voice.
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../programs.mjs';

const FOLDER = 'ios/IdeaJournal/Images.xcassets/AppIcon.appiconset';
const LOOKS = {
  light: {
    top: '#7C7FF7',
    bottom: '#4F46E5',
    bulb: '#FFFFFF',
    voice: '#5F62EE',
  },
  dark: {
    top: '#282F3D',
    bottom: '#11141B',
    bulb: '#A5B4FC',
    voice: '#1C212C',
  },
};
const BARS = [60, 150, 236, 150, 60];

const drawing = ({ top, bottom, bulb, voice }) => `
  <body style="margin:0;background:linear-gradient(${top},${bottom})">
  <svg width="1024" height="1024" style="display:block" stroke-linecap="round">
    <path fill="${bulb}" d="M512 160a262 262 0 0 1 157 472c-28 21-41 42-41 62a22 22 0 0 1-22 22H418
      a22 22 0 0 1-22-22c0-20-13-41-41-62a262 262 0 0 1 157-472z"/>
    <path stroke="${bulb}" stroke-width="50" d="M428 772h168M466 848h92"/>
    <path stroke="${voice}" stroke-width="44" d="${BARS.map(
      (height, index) => `M${360 + index * 76} ${424 - height / 2}v${height}`,
    ).join('')}"/>
  </svg>`;

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, look] of Object.entries(LOOKS)) {
  await page.setContent(drawing(look));
  await page.screenshot({ path: `${FOLDER}/${name}.png` });
}
await browser.close();
