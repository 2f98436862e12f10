/** Scanning for real: one page's camera is a canvas, on which we draw a picture of another page's screen. */
import type { Page } from '@playwright/test';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/full';
import { button, expect, openTab } from './test';

const wasm = fs.readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/full/zxing_full.wasm'));
prepareZXingModule({ overrides: { wasmBinary: Uint8Array.from(wasm).buffer } });

export const decode = async (picture: Buffer) =>
  (await readBarcodes(picture, { formats: ['QRCode'], tryInvert: false }))[0];

export const codeOn = (page: Page) => page.getByRole('img', { name: 'Your QR code' });

/** Opens the Connect tab and photographs the whole screen, once no sheet or fade is passing over the code. */
export async function photographCode(page: Page): Promise<Buffer> {
  await openTab(page, 'Connect');
  await codeOn(page).scrollIntoViewIfNeeded();
  let picture: Buffer = Buffer.alloc(0);
  await expect.poll(async () => decode((picture = await page.screenshot()))).toBeDefined();
  return picture;
}

/** From now on this page's camera sees the picture, or darkness without one. */
export async function aimCamera(page: Page, picture?: Buffer) {
  await page.context().grantPermissions(['camera']);
  await page.evaluate(
    async (base64) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      Object.assign(window, { inView: base64 && (await createImageBitmap(new Blob([bytes]))) });
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 900 });
        const pen = canvas.getContext('2d')!;
        const stream = canvas.captureStream();
        const frames = setInterval(() => {
          if (!stream.active) clearInterval(frames);
          pen.fillRect(0, 0, canvas.width, canvas.height);
          if (Reflect.get(window, 'inView')) pen.drawImage(Reflect.get(window, 'inView'), 45, 28);
        }, 100);
        return stream;
      };
    },
    picture?.toString('base64') ?? '',
  );
}

/** Taps Scan with the camera on the other page's code, or on a picture, and waits for the sheet. */
export async function scan(scanner: Page, target: Page | Buffer) {
  await aimCamera(scanner, Buffer.isBuffer(target) ? target : await photographCode(target));
  await openTab(scanner, 'Connect');
  await button(scanner, 'Scan').click();
  await scanner.getByRole('dialog').waitFor();
}

/** Opens a link without the camera. */
export async function pasteLink(page: Page, url: string) {
  await openTab(page, 'Connect');
  await button(page, 'Paste a Link').click();
  await page.getByRole('textbox', { name: 'Their link' }).fill(url);
  await button(page, 'Continue').click();
}
