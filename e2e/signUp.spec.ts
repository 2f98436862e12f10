import sharp from 'sharp';
import { checkScreen } from './support/checkScreen';
import { fillProfile, signIn } from './support/signUp';
import { button, expect, field, test, text } from './support/test';

test('acceptance 1: a new user signs up, and the preview matches the saved profile', async ({
  phone,
  server,
}) => {
  const taken = await server.signUp();
  const page = await phone();
  await field(page, 'Email').waitFor();
  await checkScreen(page, 'welcome');
  await signIn(page, server, 'zoe@example.com');

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add Photo').click();
  const buffer = await sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Change Photo')).toBeVisible();
  // The server keeps the photo through a restart, so the form and the preview must too.
  await page.reload();

  await button(page, 'Preview Public Profile').click();
  await expect(text(page, 'Enter your name.')).toBeVisible();
  await field(page, 'Handle').fill(taken.handle);
  await expect(text(page, 'That handle is taken.')).toBeVisible();
  await fillProfile(page, ' Zoë Okafor ', '@Zoe_O');
  await expect(text(page, '@zoe_o is available.')).toBeVisible();
  for (const artist of ['Björk', 'bjork', '!!!']) {
    await field(page, 'Favourite artists').fill(artist);
    await page.keyboard.press('Enter');
  }
  await field(page, 'Bio').fill('Front left, by the speakers.');
  await expect(button(page, 'Change Photo')).toBeVisible();
  await checkScreen(page, 'onboarding');

  await button(page, 'Preview Public Profile').click();
  const card = page.getByTestId('profile-card');
  const previewed = { words: await card.innerText(), photo: await card.locator('img').getAttribute('src') };
  await checkScreen(page, 'preview');
  await button(page, 'Finish').click();
  await expect(page.getByRole('tab', { name: 'Shows' })).toHaveAttribute('aria-selected', 'true');

  await checkScreen(page, 'first-tab');
  const { body: saved } = await server.get('/users/zoe_o');
  expect(saved).toMatchObject({
    displayName: 'Zoë Okafor',
    favouriteArtists: ['Björk', '!!!'],
    photoUrl: previewed.photo,
  });
  for (const detail of [saved.displayName, `@${saved.handle}`, saved.bio, ...saved.favouriteArtists])
    expect(previewed.words).toContain(detail);
});

test('the home city comes from location, or by hand when that is denied', async ({ phone, server }) => {
  const page = await phone(undefined, {
    geolocation: { latitude: 51.4651, longitude: -0.1149 },
    permissions: [],
  });
  await signIn(page, server, 'sam@example.com');
  await button(page, /^Home city/).click();
  await button(page, 'Use My Location').click();
  await expect(text(page, 'Search for your city instead.')).toBeVisible();
  await checkScreen(page, 'city');
  await page.context().grantPermissions(['geolocation']);
  await button(page, 'Use My Location').click();
  await expect(button(page, 'Home city: London, England, GB')).toBeVisible();
});
