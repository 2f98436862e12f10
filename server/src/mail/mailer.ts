import { APP_NAME, SECOND } from '@music-social/core';
import nodemailer from 'nodemailer';
import type { Config } from '../config';
import { invalidField, unavailable } from '../http/errors';
import type { Log } from '../log';

/** Plain text only, so that nothing a person typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// The enhanced status codes for a bad address, as against a refusal to relay.
const NO_SUCH_MAILBOX = /^5\d\d[ -]5\.1\.[0-3]\b/;

const terminalMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\n── Mail to ${to} ──\nSubject: ${subject}\n\n${text}\n`);
  },
};

/** Someone is waiting on each mail, and nodemailer's own time-outs run to minutes. SMTP_URL may set others. */
function withTimeouts(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  for (const name of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(8 * SECOND));
  return url.href;
}

export function createMailer({ smtpUrl, mailFrom }: Config, log: Log): Mailer {
  if (!smtpUrl) return terminalMailer;
  const transport = nodemailer.createTransport(withTimeouts(smtpUrl));
  const from = mailFrom.includes('<') ? mailFrom : { name: APP_NAME, address: mailFrom };
  return {
    async send({ to, ...content }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, ...content });
      } catch (error) {
        // The mail server's own words quote the address, so only its codes are logged.
        const { code, command, responseCode, response, message } = error as Record<string, unknown>;
        // A socket's words are Node's, and tell a closed port from a bad certificate.
        const cause = code === 'ESOCKET' && !response ? message : undefined;
        log.error({ code, command, responseCode, cause }, "couldn't send mail");
        if (command === 'RCPT TO' && NO_SUCH_MAILBOX.test(String(response)))
          throw invalidField('email', "That address can't receive mail. Check it for a typo.");
        throw unavailable('mail_unavailable', "Couldn't send the email. Try again in a moment.");
      }
    },
  };
}
