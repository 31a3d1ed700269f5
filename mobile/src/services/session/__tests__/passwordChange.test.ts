import { FIRST_USER, PASSWORD, runAction, TestPhone } from '../../../__tests__/support';

async function signInWithTemporaryPassword() {
  const phone = new TestPhone();
  const credentials = { companyCode: 'ACME', employeeId: 'G-1', password: PASSWORD };
  phone.api.snapshot.user = { ...FIRST_USER, mustChangePassword: true };
  await runAction(() => phone.services);
  await runAction(() => phone.services.auth.signIn(credentials));
  return phone;
}

test('a sign-in with a temporary password requests no data', async () => {
  const phone = await signInWithTemporaryPassword();

  expect(phone.api.requests.map(request => request.path)).toEqual(['/auth/login']);
});

test('a forced password change whose response was lost is not asked for again', async () => {
  const phone = await signInWithTemporaryPassword();
  phone.api.snapshot.user = FIRST_USER;

  await phone.restart();

  expect(phone.services.auth.state.onboardingStep).toBe('permissions');
});

test('the temporary password is forgotten after a change whose response was lost', async () => {
  const phone = await signInWithTemporaryPassword();
  phone.api.snapshot.user = FIRST_USER;

  await phone.refreshData();

  expect(phone.services.auth.temporaryPassword).toBeNull();
});
