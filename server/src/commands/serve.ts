import type { Command } from 'commander';
import { buildApp } from '../app';
import { readConfig } from '../config';
import { drain } from '../http/drain';
import { startJobs } from '../jobs/schedule';
import { OperatorError } from '../operatorError';
import { openServices, type Services } from '../services';

export async function serve(services: Services): Promise<void> {
  const { config, log } = services;
  const { port, host, publicUrl, smtpUrl, trustProxy } = config;
  const app = await buildApp(services);
  const stopJobs = startJobs(services);

  let stopping: Promise<void> | undefined;
  async function stop() {
    await Promise.all([drain(app), stopJobs()]);
    await services.close();
  }
  // Heard every time: npm passes Ctrl-C on, so it arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= stop().then(() => log.info('stopped'))));

  await app.listen({ port, host }).catch(async (error: NodeJS.ErrnoException) => {
    await stop();
    throw error.code === 'EADDRINUSE'
      ? new OperatorError(`Port ${port} is in use. Set PORT to another.`)
      : error;
  });
  if (publicUrl.startsWith('https:') && !trustProxy)
    log.warn("TRUST_PROXY is not set, so all callers share the proxy's address and its sign-in limit");
  // With SMTP_URL set, the output is nothing but JSON.
  if (smtpUrl) log.info(`Open ${publicUrl}/app/`);
  else console.log(`\nOpen ${publicUrl}/app/\nSign-in codes appear here until you set SMTP_URL.`);
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API, the public pages and the web app')
    .action(async () => serve(await openServices(readConfig(process.env), { serving: true })));
}
