/** Renders the SVG files in assets/icon/ to the icons and launch logos of both native projects. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ICON_DIRECTORY = 'assets/icon';
const IOS_DIRECTORY = 'ios/Uferbuch/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ADAPTIVE_ICON_DP = 108;
/** Android masks the outer third of an adaptive icon and of a launch logo. */
const ANDROID_VISIBLE_FRACTION = 2 / 3;
const ANDROID_LAUNCH_LOGO_DP = 288;
const IOS_LAUNCH_LOGO_PT = 192;
const README_ICON_PX = 256;

function renderBackground(sizePx: number): Sharp {
  return sharp(`${ICON_DIRECTORY}/background.svg`).resize(sizePx);
}

function renderLogo(sizePx: number, visibleFraction = 1): Sharp {
  const margin = Math.round((sizePx * (1 - visibleFraction)) / 2);
  return sharp(`${ICON_DIRECTORY}/logo.svg`)
    .resize(sizePx - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#0000' });
}

async function renderIcon(sizePx: number): Promise<Sharp> {
  const logo = await renderLogo(sizePx).toBuffer();
  return sharp(
    await renderBackground(sizePx)
      .composite([{ input: logo }])
      .toBuffer(),
  );
}

async function renderRoundedIcon(sizePx: number): Promise<Sharp> {
  const mask = `<svg width="${sizePx}" height="${sizePx}"><rect width="100%" height="100%" rx="22.5%"/></svg>`;
  return (await renderIcon(sizePx)).composite([{ input: Buffer.from(mask), blend: 'dest-in' }]);
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeIosImages(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  const icon = (await renderIcon(1024)).removeAlpha();
  await writePng(icon, `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);
  for (const scale of [2, 3]) {
    await writePng(
      renderLogo(IOS_LAUNCH_LOGO_PT * scale),
      `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    );
  }
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const sizePx = ADAPTIVE_ICON_DP * scale;
    const prefix = `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher`;
    await writePng(renderBackground(sizePx), `${prefix}_background.png`);
    await writePng(renderLogo(sizePx, ANDROID_VISIBLE_FRACTION), `${prefix}_foreground.png`);
  }
  await writePng(
    renderLogo(ANDROID_LAUNCH_LOGO_DP * ANDROID_SCALES.xxhdpi, ANDROID_VISIBLE_FRACTION),
    `${ANDROID_DIRECTORY}/drawable-xxhdpi/launch_logo.png`,
  );
}

async function buildAppIcons(): Promise<void> {
  await writeIosImages();
  await writeAndroidImages();
  await writePng(await renderRoundedIcon(README_ICON_PX), `${ICON_DIRECTORY}/icon.png`);
}

void buildAppIcons();
