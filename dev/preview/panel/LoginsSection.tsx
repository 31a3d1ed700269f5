import { KeyRound } from 'lucide-react';
import type { ReactElement } from 'react';

import { demo } from '../../demo';
import { Section } from './controls';

export function LoginsSection(): ReactElement {
  return (
    <Section icon={KeyRound} title="Test logins">
      <table>
        <thead>
          <tr>
            <th>Company</th>
            <th>Guard</th>
            <th>Admin</th>
          </tr>
        </thead>
        <tbody>
          {[demo.company, demo.secondCompany].map(({ code, staff, admin }) => (
            <tr key={code}>
              {[code, staff.employeeId, admin.employeeId].map(value => (
                <td key={value}>
                  <code>{value}</code>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
      <p>
        Every password is <code>{demo.password}</code>
      </p>
    </Section>
  );
}
