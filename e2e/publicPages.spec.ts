import fs from 'node:fs';
import { ok } from '../server/test/support/client';
import { checkScreen } from './support/checkScreen';
import { watchMotion } from './support/motion';
import { button, expect, field, test, text } from './support/test';

test('every public page is accessible and still, with its errors too', async ({ server, phone }) => {
  const bea = await server.signUp('Bea Lindqvist-Wolkenstein', {
    bio: 'Front left.',
    favouriteArtists: ['Godspeed You! Black Emperor', '坂本龍一'],
  });
  const [startsAt, endsAt] = [2, 3].map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());
  const spot = { lat: 52.5, lng: 13.4, placeLabel: 'Sound desk' };
  const meetup = await ok(bea.post('/meetups', { title: 'Before the show', ...spot, startsAt, endsAt }));
  const page = await phone(undefined, { path: null });
  const motion = await watchMotion(page);
  // A page has no other frame: the layout holds each, and two of them include the person.
  const checked = new Set(['layout', 'person']);
  async function check(view: string, words: string | RegExp, state = '') {
    await expect(text(page, words).first()).toBeVisible();
    await checkScreen(page, `page-${view}${state}`);
    checked.add(view);
  }

  await page.goto(`/u/${bea.handle}?t=stale`);
  await field(page, 'Your name').fill('Vic');
  await field(page, 'Your email').fill('vic@nowhere');
  await button(page, 'Save this connection').click();
  await expect(field(page, 'Your email')).toHaveAttribute('aria-invalid', 'true');
  await check('profile', 'Keep in touch', '-error');
  await field(page, 'Your email').fill('vic@example.com');
  await button(page, 'Save this connection').click();
  await check('saved', 'Connection saved');
  await page.goto(/\S+\/not-me\/\S+/.exec((await server.mailTo('vic@example.com'))[0].text)![0]);
  await check('disown', "That wasn't you?");

  await page.goto(meetup.shareUrl);
  await check('meetup', 'Before the show');
  await ok(bea.post(`/meetups/${meetup.id}/cancel`));
  await page.reload();
  await check('meetup', 'Cancelled.', '-cancelled');

  await page.goto('/u/nobody_at_all');
  await check('notice', "That didn't work");

  await page.goto('/delete-account');
  await field(page, /^The email/).fill('vic@nowhere');
  await button(page, 'Email me a code').click();
  await page.getByRole('alert').waitFor();
  await check('deleteAccount', /^This removes/, '-error');
  await field(page, /^The email/).fill('vic@example.com');
  await button(page, 'Email me a code').click();
  await field(page, 'Six-digit code').fill('1');
  await button(page, 'Delete my account').click();
  await page.getByRole('alert').waitFor();
  await check('confirmDeletion', /^We sent a code/, '-error');

  expect([...checked].map((view) => `${view}.eta`).sort()).toEqual(fs.readdirSync('server/views').sort());
  expect(motion()).toEqual([]);
});
