import { addShow, connect, ok } from '../server/test/support/client';
import { checkScreen } from './support/checkScreen';
import { button, expect, field, openTab, test, text } from './support/test';

test('acceptance 8: a listening post tops a connection’s Pulse, and a stranger never sees it', async ({
  phone,
  server,
}) => {
  const [ana, ben, cy] = await Promise.all(['Ana', 'Ben', 'Cy'].map((name) => server.signUp(name)));
  await connect(ana, ben);
  await ok(ana.post('/posts', { kind: 'text', body: 'Ears still ringing.' }));
  const show = await addShow(ana, { artist: 'Little Simz' });
  const doomed = await addShow(ana, { artist: 'Portishead' });
  for (const { id } of [show, doomed]) await ok(ana.put(`/shows/${id}/attendance`, { status: 'going' }));
  for (const { id } of (await ok(ben.get('/notices'))).items) await ok(ben.delete(`/notices/${id}`));
  const [a, b] = await Promise.all([phone(ana), phone(ben)]);
  for (const page of [a, b]) await openTab(page, 'Pulse');
  const posts = b.getByTestId('post');
  const topDown = () =>
    posts.evaluateAll((cards: HTMLElement[]) =>
      cards
        .sort((x, y) => x.getBoundingClientRect().top - y.getBoundingClientRect().top)
        .map((card) => card.innerText),
    );
  await expect(posts).toHaveCount(1);

  await a.getByRole('checkbox', { name: 'Listening' }).click();
  await button(a, 'Post').click();
  await expect(text(a, 'Enter an artist.')).toBeVisible();
  await field(a, 'Artist').fill('Björk');
  await field(a, 'Track (optional)').fill('Jóga');
  await button(a, 'Post').click();
  await expect
    .poll(topDown)
    .toEqual([expect.stringMatching(/Björk\s+Jóga/), expect.stringContaining('Ears still')]);

  const c = await phone(cy);
  await openTab(c, 'Pulse');
  await expect(text(c, 'Connect with someone at a show to fill your Pulse.')).toBeVisible();
  await checkScreen(c, 'pulse-empty');
  await button(c, 'Show My Code').click();
  await expect(c.getByRole('tab', { name: 'Connect' })).toHaveAttribute('aria-selected', 'true');

  await field(a, 'Your post').fill('x'.repeat(501));
  await button(a, 'Post').click();
  await expect(a.getByRole('alert').filter({ hasText: '500' })).toBeVisible();
  await expect(field(a, 'Your post')).toHaveValue('x'.repeat(501));
  await field(a, 'Your post').fill('Who else?');
  await a.getByRole('checkbox', { name: 'Next show' }).click();
  await a.getByRole('radio', { name: /Portishead/ }).click();
  await ok(ana.patch(`/shows/${doomed.id}`, { cancelled: true }));
  await expect(a.getByRole('radio', { name: /Portishead/ })).toBeHidden();
  await button(a, 'Post').click();
  await expect(a.getByRole('alert').filter({ hasText: 'Choose one of your upcoming' })).toBeVisible();
  await expect(field(a, 'Your post')).toHaveValue('Who else?');
  await a.getByRole('radio', { name: /Little Simz/ }).click();
  await a.context().setOffline(true);
  await button(a, 'Post').click();
  await button(a, 'Your Posts · 1 not sent').click();
  await expect(button(a, 'Retry post')).toBeVisible();
  await checkScreen(a, 'my-posts');
  await a.context().setOffline(false);
  await expect(button(b, /^Next show: Little Simz/)).toBeVisible();
  await checkScreen(b, 'pulse');

  await button(b, "Report Ana's post").first().click();
  await button(b, 'Send Report').click();
  await expect(text(b, 'Choose a reason.')).toBeVisible();
  await b.getByRole('radio', { name: 'Spam or a scam' }).click();
  await checkScreen(b, 'report');
  await button(b, 'Send Report').click();
  await expect(text(b, 'Report sent.')).toBeVisible();

  await ok(ana.patch(`/shows/${show.id}`, { artist: 'Little Simz and Guests' }));
  await expect(button(a, /^Next show: Little Simz and Guests/)).toBeVisible();
  await a.getByTestId('post').filter({ hasText: 'Ears still' }).getByLabel('Delete post').click();
  await checkScreen(a, 'post-delete');
  await button(a, 'Delete').click();
  await expect(text(b, 'Ears still ringing.')).toBeHidden();
});
