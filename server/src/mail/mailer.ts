import { APP_NAME } from '@music-social/core';
import nodemailer from 'nodemailer';
import type { Config } from '../config';
import { unavailable } from '../http/errors';

/** Plain text only, so that nothing a person typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const terminalMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\n── Mail to ${to} ──\nSubject: ${subject}\n\n${text}\n`);
  },
};

export function createMailer({ smtpUrl, mailFrom }: Config): Mailer {
  if (!smtpUrl) return terminalMailer;
  const transport = nodemailer.createTransport(smtpUrl);
  const from = mailFrom.includes('<') ? mailFrom : { name: APP_NAME, address: mailFrom };
  return {
    async send({ to, ...content }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, ...content });
      } catch {
        throw unavailable('mail_unavailable', "Couldn't send the email. Try again in a moment.");
      }
    },
  };
}
