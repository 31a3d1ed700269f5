import { getSetting } from '@beatline/dev/environment';
import { startFaultProxy, type FaultProxy } from '@beatline/dev/fault-proxy';
import { test as baseTest } from 'vitest';

import { CompanyFactory, type TestCompany } from '../support/company';

export const companyTest = baseTest.extend<{
  companyFactory: CompanyFactory;
  company: TestCompany;
  faultProxy: FaultProxy;
}>({
  companyFactory: [
    async ({}, use) => {
      const factory = new CompanyFactory();
      await use(factory);
      await factory.close();
    },
    { scope: 'file' },
  ],
  company: async ({ companyFactory }, use) => use(await companyFactory.createCompany()),
  faultProxy: async ({}, use) => {
    const proxy = await startFaultProxy({ targetUrl: getSetting('E2E_API_URL') });
    await use(proxy);
    await proxy.close();
  },
});
