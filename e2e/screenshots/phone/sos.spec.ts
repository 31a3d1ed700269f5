import * as api from '@beatline/api-client';
import { expect } from '@playwright/test';

import type { Phone } from '../../support/Phone';
import { capturePhone, test } from './support';

async function holdSosButton(phone: Phone): Promise<void> {
  await phone.getButton('SOS').hover();
  await phone.page.mouse.down();
  await expect(phone.getText('Raised on this phone')).toBeVisible();
  await phone.page.mouse.up();
}

test('phone SOS', async ({ company, phone }) => {
  const { client } = company.admin;
  await api.updateCompany({ client, body: { emergencyPhone: '+44 1632 960999' } });
  await phone.signIn(company.staff);
  await phone.panel.setAirplaneMode(true);
  await holdSosButton(phone);
  await capturePhone(phone, 'sos-offline', 'SOS not sent yet');
  await phone.panel.setAirplaneMode(false);
  await capturePhone(phone, 'sos-delivered', 'SOS delivered');
  for (const { id } of (await api.listAlerts({ client })).data.items) {
    await api.acknowledgeAlert({ client, path: { id } });
  }
  await capturePhone(phone, 'sos-acknowledged', 'SOS acknowledged');
});

test('phone rejected SOS without an emergency number', async ({ company, phone }) => {
  await phone.signIn(company.staff);
  await phone.panel.setFaultMode('refusal');
  await holdSosButton(phone);
  await capturePhone(phone, 'sos-error', 'SOS not accepted');

  await phone.getButton('Back').click();
  await capturePhone(phone, 'home-sos-error', '1 item failed to sync');
});
