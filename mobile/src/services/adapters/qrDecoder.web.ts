import { Asset } from 'expo-asset';

/** Left alone, expo-camera fetches its decoder from a CDN at the first scan. Ours is loaded while there is signal. */
export function prepareQrDecoder(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro takes assets by require
  const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  const overrides = { locateFile: () => uri };
  import('barcode-detector')
    .then(({ prepareZXingModule, purgeZXingModule }) =>
      prepareZXingModule({ overrides, fireImmediately: true }).catch(() => {
        // The library remembers a failed load. Forgetting it lets the first scan try again.
        purgeZXingModule();
        prepareZXingModule({ overrides });
      }),
    )
    .catch(console.error);
}
