import { expect, test } from '../support';

test("a reload keeps the app's session and the panel's state", async ({ company, phone }) => {
  await phone.signIn(company.staff);
  await phone.panel.setAccuracy(40);

  await phone.restartApp();

  await expect(phone.getButton('Check in')).toBeVisible();
  await expect(phone.panel.root.getByLabel('Accuracy')).toHaveValue('40');
});

test("reinstalling deletes the app's session", async ({ company, phone }) => {
  await phone.signIn(company.staff);
  phone.page.once('dialog', dialog => dialog.accept());

  await phone.panel.root.getByRole('button', { name: 'Reinstall app' }).click();

  await expect(phone.getButton('Sign in')).toBeVisible();
});

test.describe('in a phone-sized window', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('the app fills the window', async ({ phone }) => {
    const bounds = await phone.page.getByTestId('phone-app').boundingBox();

    expect(bounds).toEqual({ x: 0, y: 0, width: 390, height: 844 });
    await expect(phone.panel.root).toBeHidden();
  });

  test('the Controls button opens the panel', async ({ phone }) => {
    await phone.page.getByRole('button', { name: 'Controls' }).click();

    await expect(phone.panel.root).toBeVisible();
  });
});
