import { test as baseTest } from 'vitest';

import { CompanyFactory, type TestCompany } from '../support/company';

export const companyTest = baseTest.extend<{ company: TestCompany }>({
  company: async ({}, use) => {
    const factory = new CompanyFactory();
    await use(await factory.createCompany());
    await factory.close();
  },
});
