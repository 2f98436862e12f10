import { checkScreen } from './support/checkScreen';
import { button, expect, openTab, test, text } from './support/test';

test('acceptance 2: each empty tab explains itself and offers an action', async ({ phone, server }) => {
  const page = await phone(await server.signUp());
  const connectTab = page.getByRole('tab', { name: 'Connect', selected: true });
  const openedTask = button(page, 'Close');
  const tabs = [
    ['Shows', 'No shows in Berlin yet.', 'Add a Show', openedTask],
    ['Pulse', 'Connect with someone at a show to fill your Pulse.', 'Show My Code', connectTab],
    ['People', 'No connections yet.', 'Connect With Someone', connectTab],
    ['Journal', 'No shows in your journal yet.', 'Add a Past Show', openedTask],
  ] as const;

  for (const [tab, words, action, outcome] of tabs) {
    await openTab(page, tab);
    await expect(text(page, words)).toBeVisible();
    await checkScreen(page, `empty-${tab.toLowerCase()}`);
    await button(page, action).filter({ hasText: action }).click();
    await expect(outcome).toBeVisible();
    if (outcome === openedTask) await openedTask.click();
  }
});
