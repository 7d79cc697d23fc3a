import {mkdirSync, writeFileSync} from 'node:fs';

import {chromium, type Page} from '@playwright/test';

import {colors} from '../../src/shared/theme/colors';
import {requireChromium} from '../backend/prerequisites';
import {buildIconSvg, buildMarkSvg, buildVectorDrawable} from '../icons/lilacMark';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_ICON_SIZES = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
const ANDROID_DRAWABLES = {
  ic_launcher_foreground: {sizeDp: 108, color: colors.onBrand, scale: 1},
  ic_notification: {sizeDp: 24, color: colors.onBrand, scale: 1.65},
  launch_mark: {sizeDp: 288, color: colors.violet, scale: 0.8},
};

const IOS_ASSET_CATALOG = 'ios/Laylak/Images.xcassets';
const IOS_LAUNCH_MARK_SIZE = 152;
const IOS_ICON_SIZES = [
  {idiom: 'iphone', pointSizes: [20, 29, 40, 60], scales: [2, 3]},
  {idiom: 'ipad', pointSizes: [20, 29, 40, 76, 83.5], scales: [2]},
  {idiom: 'ios-marketing', pointSizes: [1024], scales: [1]},
];

const writePng = async (page: Page, path: string, svg: string, size: number): Promise<void> => {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  await page.screenshot({path, omitBackground: true});
};

const writeAssetContents = (directory: string, images: object[]): void => {
  const contents = {images, info: {author: 'xcode', version: 1}};
  writeFileSync(`${directory}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
};

const writeAndroidIcons = async (page: Page): Promise<void> => {
  for (const [name, options] of Object.entries(ANDROID_DRAWABLES)) {
    writeFileSync(`${ANDROID_RESOURCES}/drawable/${name}.xml`, buildVectorDrawable(options));
  }
  for (const [density, size] of Object.entries(ANDROID_ICON_SIZES)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writePng(page, `${directory}/ic_launcher.png`, buildIconSvg(0.2), size);
    await writePng(page, `${directory}/ic_launcher_round.png`, buildIconSvg(0.5), size);
  }
};

const writeIosIcons = async (page: Page): Promise<void> => {
  const directory = `${IOS_ASSET_CATALOG}/AppIcon.appiconset`;
  const images = [];
  for (const {idiom, pointSizes, scales} of IOS_ICON_SIZES) {
    for (const pointSize of pointSizes) {
      for (const scale of scales) {
        const filename = `${idiom}-${pointSize}@${scale}x.png`;
        await writePng(page, `${directory}/${filename}`, buildIconSvg(0), pointSize * scale);
        images.push({filename, idiom, scale: `${scale}x`, size: `${pointSize}x${pointSize}`});
      }
    }
  }
  writeAssetContents(directory, images);
};

const writeIosLaunchMark = async (page: Page): Promise<void> => {
  const directory = `${IOS_ASSET_CATALOG}/LaunchMark.imageset`;
  mkdirSync(directory, {recursive: true});
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `mark@${scale}x.png`;
    await writePng(page, `${directory}/${filename}`, buildMarkSvg(), IOS_LAUNCH_MARK_SIZE * scale);
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  writeAssetContents(directory, images);
};

const writeIcons = async (): Promise<void> => {
  const browser = await chromium.launch({executablePath: requireChromium()});
  const page = await browser.newPage();
  await writeAndroidIcons(page);
  await writeIosIcons(page);
  await writeIosLaunchMark(page);
  await browser.close();
};

writeIcons();
