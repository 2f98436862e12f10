import type { Services } from '../../services';

/** Called once, when onboarding ends. */
export async function claimOnSignUp(_services: Services, _userId: string): Promise<void> {}
