import { readConfig } from '../config';
import { hasEmbedded } from '../db/embedded';
import { openServices, type Services } from '../services';

/** Opens the database for one command, and closes it however the command ends. */
export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const config = readConfig(process.env);
  // Otherwise a command run from another folder, or without the server's settings, would seem to have worked.
  if (!config.databaseUrl && !hasEmbedded(config.dataDir))
    console.error(
      `Starting a new database in ${config.dataDir}. To use another, set DATA_DIR or DATABASE_URL.`,
    );
  const services = await openServices(config);
  try {
    await work(services);
  } finally {
    await services.close();
  }
}
