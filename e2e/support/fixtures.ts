import { test as baseTest, expect } from '@playwright/test';

import { type AppActions, createAppActions } from './actions';
import { createPhoneDriver, type PhoneDriver } from './phone-driver';

/** Every test that uses `phone` also fails on a console error or an uncaught exception. */
export const test = baseTest.extend<{ phone: PhoneDriver; app: AppActions }>({
  async phone({ page }, provideFixture) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await provideFixture(createPhoneDriver(page));
    expect(errors).toEqual([]);
  },
  app: ({ phone }, provideFixture) => provideFixture(createAppActions(phone)),
});

export { expect };
