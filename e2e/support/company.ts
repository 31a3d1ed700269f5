import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { logIn } from '@beatline/api-client';
import { createClient, type Client } from '@beatline/api-client/client';
import { demo } from '@beatline/dev/demo';
import { getSetting, PYTHON_PATH } from '@beatline/dev/environment';

import { COMPANY_TIMEZONE } from './time';

export interface Credentials {
  companyCode: string;
  employeeId: string;
  password: string;
}

export interface TestUser extends Credentials {
  id: string;
  name: string;
  token: string;
  /** Pass as `client` to a function of @beatline/api-client to call the API as this user. */
  client: Client;
}

export interface TestCompany {
  code: string;
  /** Maya Okafor, A-1001. */
  admin: TestUser;
  /** Asha Nair, G-1042. */
  staff: TestUser;
  /** Tomas Berg, G-1017. */
  secondStaff: TestUser;
}

const STAFF = [
  { employeeId: 'G-1042', name: 'Asha Nair' },
  { employeeId: 'G-1017', name: 'Tomas Berg' },
];

export async function signInToApi(credentials: Credentials): Promise<TestUser> {
  const client = createClient({
    baseURL: getSetting('E2E_API_URL'),
    proxy: false,
    throwOnError: true,
  });
  const { data } = await logIn({ client, body: credentials });
  client.setConfig({ headers: { Authorization: `Bearer ${data.token}` } });
  return { ...credentials, id: data.user.id, name: data.user.name, token: data.token, client };
}

export function generateCompanyCode(): string {
  return `T${randomUUID().slice(0, 8).toUpperCase()}`;
}

/** Creates companies through one long-running Python process. */
export class CompanyFactory {
  private readonly pythonProcess = spawn(
    PYTHON_PATH,
    ['-m', 'beatline_dev.e2e', 'create-companies'],
    {
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  private readonly exit = once(this.pythonProcess, 'exit');
  private readonly outputLines = createInterface(this.pythonProcess.stdout)[Symbol.asyncIterator]();

  async createCompany(): Promise<TestCompany> {
    const code = generateCompanyCode();
    const company = {
      code,
      name: 'Northgate Security',
      timezone: COMPANY_TIMEZONE,
      adminEmployeeId: 'A-1001',
      adminName: 'Maya Okafor',
    };
    const profile = { role: 'staff', jobTitle: 'Security officer', department: 'Day team' };
    const users = STAFF.map(user => ({ id: randomUUID(), ...user, ...profile }));
    this.pythonProcess.stdin.write(`${JSON.stringify({ company, users })}\n`);
    if ((await this.outputLines.next()).done) {
      throw new Error(`beatline_dev.e2e exited before creating company ${code}`);
    }

    const signIn = (employeeId: string): Promise<TestUser> =>
      signInToApi({ companyCode: code, employeeId, password: demo.password });
    return {
      code,
      admin: await signIn('A-1001'),
      staff: await signIn('G-1042'),
      secondStaff: await signIn('G-1017'),
    };
  }

  async close(): Promise<void> {
    this.pythonProcess.stdin.end();
    await this.exit;
  }
}
