import { APP_NAME, DAY, type Person, VISITOR_LIFETIME } from '@music-social/core';
import type { Config } from '../../config';
import type { Mail } from '../../mail/mailer';

/** Carries nothing typed into the form, so that a stranger can't use it to send words of their own. */
export const visitorMail = (config: Config, to: string, owner: Person, disownSecret: string): Mail => ({
  to,
  subject: `You met ${owner.displayName}`,
  text: [
    `You asked to keep in touch with ${owner.displayName} (@${owner.handle}) on ${APP_NAME}.`,
    `Join with this email address in the next ${VISITOR_LIFETIME / DAY} days to connect. If you are a member already, open the app to finish connecting.`,
    `Get the app:\n${config.installUrl}`,
    `That wasn't me. Delete my details:\n${config.publicUrl}/not-me/${disownSecret}`,
    "This is the only email that we'll send about it.",
  ].join('\n\n'),
});
