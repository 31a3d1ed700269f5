import { FIRST_USER, PASSWORD, runAction, TestPhone } from '../../../__tests__/support';

test('a forced password change whose response was lost is not asked for again', async () => {
  const phone = new TestPhone();
  const credentials = { companyCode: 'ACME', employeeId: 'G-1', password: PASSWORD };
  phone.api.snapshot.user = { ...FIRST_USER, mustChangePassword: true };
  await runAction(() => phone.services);
  await runAction(() => phone.services.auth.signIn(credentials));
  phone.api.snapshot.user = FIRST_USER;

  await phone.restart();

  expect(phone.services.auth.state.onboardingStep).toBe('permissions');
});
