// Draws every icon and splash picture from one shape: a ticket with a heart. The results are committed.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {APP_DIR} from './run.js';

const NAVY = '#2C3D5B';
const PINK = '#FF5876';
const GOLD = '#FFB800';
const WHITE = '#FFFFFF';

// Shapes are centred on the origin of a square 100 wide.
const TICKET =
  'M-27-20H27a7 7 0 0 1 7 7v7a6 6 0 0 0 0 12v7a7 7 0 0 1-7 7H-27a7 7 0 0 1-7-7V6a6 6 0 0 0 0-12v-7a7 7 0 0 1 7-7Z';
const HEART =
  'M-6 11.5C-12 7-18 2.5-18-3.5a6.6 6.6 0 0 1 12-3.8a6.6 6.6 0 0 1 12 3.8C6 2.5 0 7-6 11.5Z';
const PERFORATION = [-13, -6.5, 0, 6.5, 13]
  .map(y => `M15.5 ${y}a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0Z`)
  .join('');

const sparkle = (x, y, size) =>
  `<path fill="${GOLD}" transform="translate(${x} ${y}) scale(${size})" d="M0-1Q0 0 1 0Q0 0 0 1Q0 0-1 0Q0 0 0-1Z"/>`;
const tilted = shapes => `<g transform="rotate(-14)">${shapes}</g>`;
const scaled = (factor, shapes) =>
  `<g transform="scale(${factor})">${shapes}</g>`;
const ground = radius =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${NAVY}"/>`;

const cutOut = `<path fill="${WHITE}" fill-rule="evenodd" d="${TICKET}${HEART}${PERFORATION}"/>`;
const silhouette = tilted(cutOut);
const mark =
  tilted(
    `${cutOut}<path fill="${PINK}" stroke="${PINK}" stroke-width="0.6" stroke-linejoin="round" d="${HEART}"/>`,
  ) +
  sparkle(-22, -27, 7) +
  sparkle(23, 26, 5);

// Android scales these down for less dense screens.
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/OfflineParty/Images.xcassets';
// Launchers may crop an adaptive icon to a circle 61% as wide.
const ADAPTIVE_SCALE = 0.68;

const PICTURES = [
  ...[192, 512].map(px => ({
    file: `public/icons/${px}.png`,
    px,
    shapes: ground(22) + mark,
  })),
  {
    file: 'public/icons/maskable.png',
    px: 512,
    shapes: ground(0) + scaled(0.85, mark),
  },
  {file: 'public/icons/apple-touch.png', px: 180, shapes: ground(0) + mark},
  {
    file: 'assets/favicon.png',
    px: 192,
    shapes: ground(22) + scaled(1.15, mark),
  },
  {
    file: `${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`,
    px: 192,
    shapes: ground(22) + mark,
  },
  {
    file: `${ANDROID}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    px: 432,
    shapes: scaled(ADAPTIVE_SCALE, mark),
  },
  {
    file: `${ANDROID}/mipmap-xxxhdpi/ic_launcher_monochrome.png`,
    px: 432,
    shapes: scaled(ADAPTIVE_SCALE, silhouette),
  },
  {
    file: `${ANDROID}/drawable-xxxhdpi/ic_notification.png`,
    px: 96,
    shapes: scaled(1.3, silhouette),
  },
  {file: `${ANDROID}/drawable-xxxhdpi/splash_mark.png`, px: 640, shapes: mark},
  // The App Store refuses an icon with an alpha channel.
  {
    file: `${IOS}/AppIcon.appiconset/AppIcon.png`,
    px: 1024,
    shapes: ground(0) + mark,
    opaque: true,
  },
  {
    file: `${IOS}/SplashScreen.imageset/SplashScreen@3x.png`,
    px: 480,
    shapes: mark,
  },
];

for (const {file, px, shapes, opaque} of PICTURES) {
  const target = path.join(APP_DIR, file);
  const picture = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${px}" height="${px}" viewBox="-50 -50 100 100">${shapes}</svg>`,
    ),
  );
  await mkdir(path.dirname(target), {recursive: true});
  await (opaque ? picture.removeAlpha() : picture)
    .png({compressionLevel: 9})
    .toFile(target);
}
