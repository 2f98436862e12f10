import { readConfig } from '../config';
import { openServices, type Services } from '../services';

/** Opens the database for one command, and closes it however the command ends. */
export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices(readConfig(process.env));
  try {
    await work(services);
  } finally {
    await services.close();
  }
}
