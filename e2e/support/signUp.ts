import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/test/support/server';
import { button, field } from './test';

export async function signIn(page: Page, server: TestServer, email: string) {
  await field(page, 'Email').fill(email);
  await button(page, 'Send Code').click();
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(await server.latestCode(email));
  await button(page, 'Sign In').click();
}

/** Fills in the least that onboarding needs, and stops before the preview. */
export async function fillProfile(page: Page, name: string, handle: string) {
  await field(page, 'Name').fill(name);
  await field(page, 'Handle').fill(handle);
  await button(page, /^Home city/).click();
  await field(page, 'Search cities').fill('berlin');
  await button(page, /^Berlin, .*DE$/)
    .first()
    .click();
}
