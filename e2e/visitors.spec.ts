import { ok } from '../server/test/support/client';
import { itemsOf, showIn } from '../server/test/support/connecting';
import { checkScreen } from './support/checkScreen';
import { fillProfile, signIn } from './support/signUp';
import { button, expect, field, openTab, test, text } from './support/test';

const codeOf = async (member) => (await ok(member.get('/connect/code'))).url;

async function leaveDetails(page, name, email) {
  await field(page, 'Your name').fill(name);
  await field(page, 'Your email').fill(email);
  await button(page, 'Save this connection').click();
  await expect(page).toHaveTitle(/Connection saved/);
}

test('acceptance 7: a visitor with no app and no JavaScript signs up later, and is connected', async ({
  phone,
  server,
}) => {
  const [bea, stranger] = await Promise.all([server.signUp('Bea Lindqvist'), server.signUp('Mal')]);
  const show = await showIn(-1, bea, { artist: 'Fever Ray' });
  await ok(bea.put(`/shows/${show.id}/attendance`, { status: 'going' }));
  const owner = await phone(bea);
  await openTab(owner, 'People');

  const browser = await phone(undefined, { path: await codeOf(bea), javaScriptEnabled: false });
  await leaveDetails(browser, 'Vic', 'Vic@Example.com');
  await browser.goto(await codeOf(stranger));
  await leaveDetails(browser, 'Not Vic', 'vic@example.com');

  await button(owner, /^Vic, waiting to join, Fever Ray/).click();
  await field(owner, 'Your note').fill('Lent me earplugs');
  await button(owner, 'Save Note').click();
  await expect.poll(() => itemsOf(bea, '/visitors')).toMatchObject([{ note: 'Lent me earplugs' }]);

  const joiner = await phone();
  await signIn(joiner, server, 'vic@example.com');
  await fillProfile(joiner, 'Victoria', 'victoria');
  await button(joiner, 'Preview Public Profile').click();
  await expect(joiner.getByRole('checkbox', { name: /^Bea/ })).toBeChecked();
  await joiner.getByRole('checkbox', { name: /^Mal/ }).click();
  await expect(text(joiner, 'This connects you with 1 person')).toBeInViewport();
  await checkScreen(joiner, 'claims');
  await button(joiner, 'Finish').click();
  await openTab(joiner, 'People');
  await expect(button(joiner, /^Bea Lindqvist, .*Fever Ray/)).toBeVisible();
  expect(await itemsOf(stranger, '/connections')).toEqual([]);
  expect(await itemsOf(stranger, '/visitors')).toEqual([]);

  await expect(text(owner, 'Waiting to join')).toBeHidden();
  const [{ id, person }] = await itemsOf(bea, '/connections');
  expect(person.displayName).toBe('Victoria');
  expect((await ok(bea.get(`/connections/${id}`))).note).toBe('Lent me earplugs');
});

test('the owner keeps or deletes visitors from a bare link, and a member finishes connecting', async ({
  phone,
  server,
}) => {
  const [bea, cal, dee] = await Promise.all([
    server.signUp('Bea Lindqvist', { bio: 'Front left.', favouriteArtists: ['Björk', 'Fever Ray'] }),
    server.signUp('Cal'),
    server.signUp('Dee'),
  ]);
  const browser = await phone(undefined, { path: `/u/${bea.handle}` });
  await checkScreen(browser, 'public-profile');
  await leaveDetails(browser, 'Cal', cal.email);
  await checkScreen(browser, 'public-saved');
  await browser.goto(`/u/${bea.handle}`);
  await leaveDetails(browser, '<b>Spam</b>', 'spam@example.com');
  await browser.goto(await codeOf(dee));
  await leaveDetails(browser, 'Cal', cal.email);

  const [owner, member] = await Promise.all([phone(bea), phone(cal)]);
  await openTab(member, 'People');
  await button(member, 'Dismiss Dee').click();
  await expect(text(member, 'Did you meet')).toBeHidden();
  expect(await itemsOf(dee, '/visitors')).toEqual([]);

  await openTab(owner, 'People');
  await button(owner, /^<b>Spam<\/b>, keep\?/).click();
  await button(owner, 'Delete').click();
  await checkScreen(owner, 'visitor-delete');
  await button(owner, 'Delete Visitor').click();
  await expect(button(owner, /Spam/)).toBeHidden();
  await checkScreen(owner, 'people-waiting');
  await button(owner, /^Cal, keep\?/).click();
  await checkScreen(owner, 'visitor');
  await button(owner, 'Keep').click();

  await expect(text(member, 'Did you meet Bea Lindqvist?')).toBeVisible();
  await checkScreen(member, 'people-claim');
  await button(member, 'Finish Connecting with Bea Lindqvist').click();
  await expect(text(member, 'Front left.')).toBeVisible();
  expect(await itemsOf(bea, '/connections')).toMatchObject([{ person: { id: cal.id } }]);
});
