export const APP_NAME = 'Music Social';

/** Links to our own origin stay in the browser when tapped there, so "Open in the app" uses this scheme. */
export const APP_SCHEME = 'musicsocial';
