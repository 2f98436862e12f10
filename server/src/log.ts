/** JSON lines that hold nothing a person typed or could sign in with. */
import { type DestinationStream, type Logger, pino } from 'pino';
import { isPassingFailure } from './db/failures';

export type Log = Logger;

// These SQLSTATE classes name only constraints and our own SQL. Other messages can quote a value.
const NAMES_NO_VALUE = /^(23|42)[0-9A-Z]{3}$/;

function describeError(error: Error & { code?: string }) {
  const { name, code, message, stack = '' } = error;
  const safe = NAMES_NO_VALUE.test(code ?? '') || isPassingFailure(error);
  return {
    type: name,
    code,
    message: safe ? message : undefined,
    stack: stack.replace(message, '').match(/(?<=^ +at ).+/gm),
  };
}

export const createLog = (level: string, destination?: DestinationStream): Log =>
  pino(
    {
      level,
      serializers: { err: describeError, req: () => undefined },
      hooks: {
        // Given an error and no text, pino would use the error's message.
        logMethod(args, write) {
          const [details, text] = args as unknown[];
          if (typeof details === 'object' && text === undefined) write.call(this, details, 'failure');
          else write.apply(this, args);
        },
      },
    },
    destination,
  );
