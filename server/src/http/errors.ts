/** The refusals that routes throw. `errorHandler.ts` turns them into replies. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** More members for the reply's body, such as `fields` or `existing`. */
    readonly extra: { fields?: Record<string, string> } & Record<string, unknown> = {},
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const invalidField = (field: string, message: string) =>
  new Refusal(400, 'invalid_input', message, { fields: { [field]: message } });

export const notFound = (what: string) => new Refusal(404, 'not_found', `Couldn't find that ${what}.`);

export const forbidden = (message: string) => new Refusal(403, 'forbidden', message);

/** For a client-made ID that already names another account's record. */
export const idInUse = () => new Refusal(409, 'id_in_use', 'That ID is already in use. Send a new one.');

export const unavailable = (code: string, message: string) => new Refusal(503, code, message, {}, 5);
