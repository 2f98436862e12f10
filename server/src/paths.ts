import { fileURLToPath } from 'node:url';

// This file and the bundle built from it both sit one folder below server/.
const fromServer = (relative: string) => fileURLToPath(new URL(`../${relative}`, import.meta.url));

export const VIEWS_DIR = fromServer('views');
export const WEB_BUILD_DIR = fromServer('../mobile/dist/web');
export const PACKAGE_FILE = fromServer('../package.json');
