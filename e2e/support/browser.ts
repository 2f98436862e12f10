import { findChrome } from '../../scripts/chrome.mjs';

export const launchOptions = {
  executablePath: findChrome(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'dark',
  reducedMotion: 'reduce',
  timezoneId: 'Europe/Berlin',
  locale: 'en-GB',
} as const;
