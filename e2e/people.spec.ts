import { addVenue, connect, ok } from '../server/test/support/client';
import { itemsOf, linkTag, showIn } from '../server/test/support/connecting';
import { checkScreen } from './support/checkScreen';
import { button, expect, field, openTab, test, text } from './support/test';

test('People finds a connection, edits its show and note, and removes and blocks with no signal', async ({
  phone,
  server,
}) => {
  const [ana, bea, cal, dee] = await Promise.all([
    server.signUp('Ana', { favouriteArtists: ['bjork', 'Caribou'] }),
    server.signUp('Bea Lindqvist', {
      bio: 'Front left, by the speakers.',
      favouriteArtists: ['Björk', 'Robyn'],
    }),
    server.signUp('Cal Osei'),
    server.signUp('Dee Marsh'),
  ]);
  const venuePlaceId = (await addVenue(ana, { name: 'Astra' })).id;
  const show = await showIn(-1, ana, { artist: 'Fever Ray', venuePlaceId });
  const { id } = await connect(ana, bea);
  await connect(ana, cal, { showId: show.id });
  await connect(ana, dee);
  await linkTag(ana);
  const page = await phone(ana);
  await openTab(page, 'People');
  await expect(button(page, /^Cal Osei, 0 shared artists, Fever Ray · Astra/)).toBeVisible();
  await checkScreen(page, 'people');

  const search = field(page, 'Search by name or artist');
  await search.fill('robyn');
  await expect(button(page, /^Cal/)).toBeHidden();
  await button(page, 'Bea Lindqvist, 1 shared artist').click();
  await button(page, 'Set Show').click();
  await page.getByRole('radio', { name: /^Fever Ray/ }).click();
  await checkScreen(page, 'meeting-show');
  await button(page, 'Save Show').click();
  await expect(button(page, 'Correct the show: Fever Ray')).toBeVisible();
  expect((await ok(bea.get(`/connections/${id}`))).shows).toMatchObject([{ id: show.id }]);

  await page.context().setOffline(true);
  await button(page, 'Add a Note').click();
  await field(page, 'Your note').fill('x'.repeat(1001));
  await button(page, 'Save Note').click();
  await expect(field(page, 'Your note')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Your note').fill('Knows every B-side');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(text(page, 'Save your changes first?')).toBeVisible();
  await checkScreen(page, 'note');
  await button(page, 'Save Note').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text(page, 'Knows every B-side')).toBeVisible();
  await checkScreen(page, 'connection');
  await button(page, 'Back').click();

  await search.fill('fever');
  await expect(text(page, 'Searching only what is saved on this phone.')).toBeVisible();
  await expect(button(page, /^Dee/)).toBeHidden();
  await button(page, /^Cal Osei/).click();
  await expect(text(page, `@${cal.handle}`)).toBeVisible();
  await button(page, 'Remove').click();
  await checkScreen(page, 'remove');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(text(page, 'Replace your tag?')).toBeVisible();
  await checkScreen(page, 'tag-offer');
  await button(page, 'Not Now').click();
  await search.fill('');
  await button(page, /^Dee Marsh/).click();
  await button(page, 'Block').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await button(page, 'Not Now').click();
  await expect(text(page, '1 connection')).toBeVisible();
  expect(await itemsOf(ana, '/connections')).toHaveLength(3);

  await page.context().setOffline(false);
  await expect.poll(async () => (await ok(ana.get(`/connections/${id}`))).note).toBe('Knows every B-side');
  expect(await itemsOf(ana, '/connections')).toMatchObject([{ id }]);
  expect(await itemsOf(ana, '/blocks')).toMatchObject([{ person: { id: dee.id } }]);

  await button(page, /^Bea Lindqvist/).click();
  await expect(text(page, 'Knows every B-side')).toBeVisible();
  await ok(bea.delete(`/connections/${id}`));
  await expect(text(page, 'This connection has ended.')).toBeVisible();
  await button(page, 'Go Back').click();
  await expect(text(page, 'No connections yet.')).toBeVisible();
});

test('the Journal lists nights and people, maps venues, and adds and deletes entries', async ({
  phone,
  server,
}) => {
  const [ana, bea, cal] = await Promise.all(
    ['Ana', 'Bea Lindqvist', 'Cal Osei'].map((name) => server.signUp(name)),
  );
  const astra = await addVenue(ana, { name: 'Astra' });
  const lido = await addVenue(ana, { name: 'Lido', lat: 52.499, lng: 13.425 });
  const met = await showIn(-30, ana, { artist: 'Fever Ray', venuePlaceId: astra.id });
  await showIn(-24 * 60, bea, { artist: 'Caribou', venuePlaceId: lido.id });
  for (const person of [bea, cal]) await connect(ana, person, { showId: met.id });
  const page = await phone(ana);
  await openTab(page, 'Journal');
  await expect(text(page, 'Met 2 people')).toBeVisible();

  await button(page, 'Add a Past Show').click();
  await expect(button(page, /^Mark as attended: Caribou/)).toBeVisible();
  await checkScreen(page, 'past-show');
  await field(page, 'Search by artist or venue').fill('carib');
  await expect(text(page, 'Went')).toBeHidden();
  await button(page, /^Mark as attended: Caribou/).click();
  await expect(button(page, /^Caribou, Lido/)).toBeVisible();
  await checkScreen(page, 'journal');

  await page.getByRole('checkbox', { name: 'Map' }).click();
  await expect(button(page, 'Lido, 1 show · 0 people met')).toBeVisible();
  const pinWidth = (venue) =>
    page.locator('.pin .dot', { hasText: venue }).evaluate((dot) => dot.clientWidth);
  expect(await pinWidth('Astra')).toBeGreaterThan(await pinWidth('Lido'));
  await checkScreen(page, 'journal-map');
  // From far enough away the venues share a spot, and only the busier one is named.
  const names = page.locator('.pin .name').filter({ visible: true });
  await expect(names).toHaveCount(2);
  const zoomOut = async () => {
    await button(page, 'Zoom out').click();
    return names.allTextContents();
  };
  await expect.poll(zoomOut).toEqual(['Astra']);
  await button(page, 'Astra, 1 show · 2 people met').click();
  await expect(button(page, /^Caribou, Lido/)).toBeHidden();
  await button(page, 'Bea Lindqvist').click();
  await expect(text(page, `@${bea.handle}`)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Clear filter: Astra').click();

  await ok(ana.put(`/blocks/${cal.id}`));
  await expect(text(page, 'Met 1 person')).toBeVisible();
  await button(page, 'Delete entry: Fever Ray').click();
  await checkScreen(page, 'journal-delete');
  await button(page, 'Delete Entry').click();
  await expect(button(page, /^Fever Ray, Astra/)).toBeHidden();
  expect(await itemsOf(ana, '/journal')).toMatchObject([{ show: { artist: 'Caribou' } }]);
  expect(await itemsOf(bea, '/journal')).toMatchObject([{ show: { id: met.id } }]);
});
