import * as api from '@beatline/api-client';

import { confirmAction, expect, getRecordRow, test } from '../support';

test('the QR codes download as a PDF', async ({ adminPage, site }) => {
  await adminPage.goto('/admin/zones/?tab=checkpoints');
  await getRecordRow(adminPage, site.checkpoints[0].name).waitFor();
  const download = adminPage.waitForEvent('download');

  await adminPage.getByRole('button', { name: 'Print QR codes' }).click();

  expect((await download).suggestedFilename()).toBe('checkpoint-qr-codes.pdf');
});

test('the map moves to a typed position', async ({ adminPage, site }) => {
  await adminPage.goto('/admin/zones/?tab=checkpoints');
  await getRecordRow(adminPage, site.checkpoints[0].name).click();

  await adminPage.getByLabel('Position').fill('48, 11');

  await expect(adminPage.getByRole('img', { name: 'This checkpoint' })).toBeInViewport();
  await expect(adminPage.getByRole('img', { name: site.checkpoints[1].name })).not.toBeInViewport();
});

test('an archived checkpoint leaves the list', async ({ adminPage, site }) => {
  await adminPage.goto('/admin/zones/?tab=checkpoints');
  await getRecordRow(adminPage, site.checkpoints[0].name).click();

  await confirmAction(adminPage, 'Archive checkpoint');

  await expect(getRecordRow(adminPage, site.checkpoints[1].name)).toBeVisible();
  await expect(getRecordRow(adminPage, site.checkpoints[0].name)).toBeHidden();
});

test('replacing a QR code changes its token', async ({ adminPage, company, site }) => {
  const [checkpoint] = site.checkpoints;
  await adminPage.goto('/admin/zones/?tab=checkpoints');
  await getRecordRow(adminPage, checkpoint.name).click();

  await confirmAction(adminPage, 'Replace QR code');

  const { data } = await api.getCheckpoint({ client: company.admin.client, path: checkpoint });
  expect(data.qrToken).not.toBe(checkpoint.qrToken);
});
