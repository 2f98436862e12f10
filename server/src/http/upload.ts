import type { IncomingMessage } from 'node:http';

/**
 * Refuses as soon as the body passes `maxBytes`, which a multipart parser does only once it has read it all.
 * The rest is discarded with the connection left open, so that the sender still gets to read the refusal.
 */
export function readWithin<Result>(
  body: IncomingMessage,
  maxBytes: number,
  refusal: () => Error,
  read: () => Promise<Result>,
): Promise<Result> {
  if (Number(body.headers['content-length']) > maxBytes) return Promise.reject(refusal());
  return new Promise((resolve, reject) => {
    read().then(resolve, reject);
    let received = 0;
    body.on('data', function count(chunk: Buffer) {
      if ((received += chunk.length) <= maxBytes) return;
      body.off('data', count).unpipe().resume();
      reject(refusal());
    });
  });
}
