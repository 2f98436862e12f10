/** Hermes has no `crypto`, from which the calendar file's library takes its IDs. Import this for its effect. */
import { getRandomValues, randomUUID } from 'expo-crypto';

if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });
