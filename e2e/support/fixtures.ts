import { test as baseTest, expect } from '@playwright/test';

import { createPhoneDriver, type PhoneDriver } from './phone-driver';

/** Every test that uses `phone` also fails on a console error or an uncaught exception. */
export const test = baseTest.extend<{ phone: PhoneDriver }>({
  async phone({ page }, provideFixture) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await provideFixture(createPhoneDriver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
