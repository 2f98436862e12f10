import { setTimeout as sleep } from 'node:timers/promises';
import type { Caller, Reply } from './client';

/** Opens a member's stream, and resolves once the server is sending. */
export async function openStream(member: Caller) {
  const abort = new AbortController();
  const response = await fetch(`${member.url}/stream`, { headers: member.headers, signal: abort.signal });
  if (!response.ok || !response.body) throw new Error(`The stream answered ${response.status}`);
  const events: { name: string; data: Reply['body'] }[] = [];

  async function read(body: NonNullable<Response['body']>) {
    let unread = '';
    for await (const text of body.pipeThrough(new TextDecoderStream())) {
      const frames = (unread + text).split('\n\n');
      unread = frames.pop() ?? '';
      for (const frame of frames) {
        const [, name = '', data = ''] = /^event: (\w+)\ndata: (.*)$/s.exec(frame) ?? [];
        events.push({ name, data: JSON.parse(data) });
      }
    }
  }

  /** Waits for an event of that name, and takes it off the list. */
  async function next(name: string): Promise<Reply['body']> {
    for (let waited = 0; waited < 10_000; waited += 10) {
      const index = events.findIndex((event) => event.name === name);
      if (index >= 0) return events.splice(index, 1)[0]?.data;
      await sleep(10);
    }
    throw new Error(`No ${name} event came`);
  }

  const ended = read(response.body).catch(() => undefined);
  await next('ping');
  return {
    next,
    ended,
    heard: () => events.filter(({ name }) => name !== 'ping'),
    close: () => abort.abort(),
  };
}
