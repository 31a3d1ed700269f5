import type { AssignmentResponse } from '@beatline/api-client';
import { getSetting } from '@beatline/dev/environment';
import { startFaultProxy, type FaultProxy } from '@beatline/dev/fault-proxy';
import { test as baseTest, expect, type Page } from '@playwright/test';

import { collectBrowserErrors } from './browserErrors';
import { CompanyFactory, type TestCompany } from './company';
import { Phone } from './Phone';
import { createAssignment, createSite, type TestSite } from './site';

interface TestFixtures {
  /** A new company with an admin and two staff, and nothing else. */
  company: TestCompany;
  site: TestSite;
  /** The site's route, due now for `company.staff`. */
  assignment: AssignmentResponse;
  /** `page`, signed in to the dashboard as `company.admin`. It has not navigated yet. */
  adminPage: Page;
  /** A fresh install at the gate, on its sign-in screen. */
  phone: Phone;
  faultProxy: FaultProxy;
  /** A request to any other origin is a browser error. */
  allowedOrigins: string[];
  /** Must be empty when the test ends. */
  browserErrors: string[];
}

interface WorkerFixtures {
  apiUrl: string;
  companyFactory: CompanyFactory;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  apiUrl: [({}, use) => use(getSetting('E2E_API_URL')), { scope: 'worker' }],

  companyFactory: [
    async ({}, use) => {
      const factory = new CompanyFactory();
      await use(factory);
      await factory.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ apiUrl }, use) => use(apiUrl),

  faultProxy: async ({ apiUrl }, use) => {
    const proxy = await startFaultProxy({ targetUrl: apiUrl });
    await use(proxy);
    await proxy.close();
  },

  allowedOrigins: ({ apiUrl, faultProxy }, use) =>
    use([apiUrl, faultProxy.url, getSetting('E2E_PREVIEW_URL')]),

  browserErrors: [
    async ({ context, allowedOrigins }, use) => {
      const errors = collectBrowserErrors(context, allowedOrigins);
      await use(errors);
      expect(errors, 'browser errors').toEqual([]);
    },
    { auto: true },
  ],

  company: async ({ companyFactory }, use) => use(await companyFactory.createCompany()),

  site: async ({ company }, use) => use(await createSite(company.admin)),

  assignment: async ({ company, site }, use) =>
    use(
      await createAssignment(company.admin, { routeId: site.route.id, userId: company.staff.id }),
    ),

  adminPage: async ({ page, company, apiUrl }, use) => {
    const { companyCode, employeeId, password } = company.admin;
    await page.request.post('/auth/dashboard-login', {
      data: { companyCode, employeeId, password },
      headers: { Origin: apiUrl },
      failOnStatusCode: true,
    });
    await use(page);
  },

  phone: async ({ context, company, faultProxy }, use) => {
    const phone = new Phone(await context.newPage());
    await phone.installApp({ faultProxyUrl: faultProxy.url, adminToken: company.admin.token });
    await use(phone);
  },
});
