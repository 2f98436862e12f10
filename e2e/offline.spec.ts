import { addShow, connect, ok } from '../server/test/support/client';
import { checkScreen } from './support/checkScreen';
import { button, expect, openTab, test, text } from './support/test';

test('a cold start with no signal opens Shows, People, Journal and your code, and queues what you do', async ({
  phone,
  server,
}) => {
  const [sam, kim] = [await server.signUp('Sam'), await server.signUp('Kim Sato')];
  const past = await addShow(sam, {
    artist: 'Glass Harbour',
    startsAt: new Date(Date.now() - 86_400_000).toISOString(),
  });
  const next = await addShow(sam, { artist: 'Velvet Static' });
  await connect(sam, kim, { showId: past.id });

  const page = await phone(sam);
  await expect(text(page, 'Velvet Static')).toBeVisible();
  await page.waitForFunction(() => {
    const saved = `${localStorage['saved.cache']} ${localStorage['saved.secrets']}`;
    return (
      navigator.serviceWorker.controller &&
      ['people(', 'journal(', 'Velvet Static', 'keyId'].every((part) => saved.includes(part))
    );
  });
  await page.context().setOffline(true);
  await page.reload();

  await expect(text(page, 'No signal')).toBeVisible();
  await openTab(page, 'People');
  await expect(text(page, 'Kim Sato')).toBeVisible();
  await openTab(page, 'Journal');
  await expect(text(page, 'Glass Harbour')).toBeVisible();
  await openTab(page, 'Connect');
  await expect(page.getByRole('img', { name: /code/i })).toBeVisible();

  await openTab(page, 'Shows');
  await text(page, 'Velvet Static').click();
  await page.getByLabel('Interested', { exact: true }).click();
  await button(page, /1 waiting to send/).click();
  await expect(text(page, 'Velvet Static · Interested')).toBeVisible();
  await checkScreen(page, 'unsent');
  await page.context().setOffline(false);
  await expect(text(page, 'Everything has been sent.')).toBeVisible();
  expect((await ok(sam.get(`/shows/${next.id}`))).myStatus).toBe('interested');
});
