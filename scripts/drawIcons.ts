import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { colors } from '@/constants/colors';
import { launchOptions } from './lib/browser';
import { ROOT } from './lib/paths';

const POINTED_CHIP = 'M0 50 17 12H83L100 50 83 88H17Z';
const TICK = 'M26 50 35 41 45 51 66 30 75 39 45 69Z';

interface Picture {
  file: string;
  pixels: number;
  /** The mark's width as a share of the picture's. */
  share: number;
  chip: string;
  /** Without a colour, the tick is a hole. */
  tick?: string;
  ground?: string;
}

const { orange, white, ink } = colors;

const PICTURES: Picture[] = [
  { file: 'assets/icon', pixels: 1024, share: 0.72, chip: white, tick: ink, ground: orange },
  // Android masks all but the middle two thirds.
  { file: 'assets/adaptive-icon', pixels: 1024, share: 0.5, chip: white, tick: ink },
  { file: 'assets/monochrome-icon', pixels: 1024, share: 0.5, chip: white },
  { file: 'assets/mark', pixels: 512, share: 1, chip: white, tick: ink },
  { file: 'assets/logo', pixels: 108, share: 1, chip: white, tick: ink },
  { file: 'assets/favicon', pixels: 96, share: 1, chip: orange, tick: white },
  { file: 'public/icon-192', pixels: 192, share: 0.72, chip: white, tick: ink, ground: orange },
  { file: 'public/icon-512', pixels: 512, share: 0.66, chip: white, tick: ink, ground: orange },
];

function drawing({ share, chip, tick = 'none', ground = 'none' }: Picture): string {
  const side = 100 / share;
  const corner = (100 - side) / 2;
  return `<body style="margin: 0; background: ${ground}">
    <svg viewBox="${corner} ${corner} ${side} ${side}" style="display: block">
      <path d="${POINTED_CHIP} ${TICK}" fill="${chip}" fill-rule="evenodd" />
      <path d="${TICK}" fill="${tick}" stroke="${tick}" stroke-width="0.5" />
    </svg>`;
}

/** Redraws the pictures in assets/ and public/. */
export default async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  for (const picture of PICTURES) {
    await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
    await page.setContent(drawing(picture));
    await page.screenshot({
      path: join(ROOT, `${picture.file}.png`),
      omitBackground: !picture.ground,
    });
  }
  await browser.close();
}
