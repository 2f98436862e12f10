import type { Command } from 'commander';
import { buildApp } from '../app';
import { readConfig } from '../config';
import { OperatorError } from '../operatorError';
import { openServices, type Services } from '../services';

export async function serve(services: Services): Promise<void> {
  const { port, host, publicUrl, smtpUrl } = services.config;
  const app = await buildApp(services);
  app.addHook('onClose', services.close);
  await app.listen({ port, host }).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    throw error.code === 'EADDRINUSE'
      ? new OperatorError(`Port ${port} is in use. Set PORT to another.`)
      : error;
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  console.log(
    `\nOpen ${publicUrl}/app/${smtpUrl ? '' : '\nSign-in codes appear here until you set SMTP_URL.'}`,
  );
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API, the public pages and the web app')
    .action(async () => serve(await openServices(readConfig(process.env))));
}
