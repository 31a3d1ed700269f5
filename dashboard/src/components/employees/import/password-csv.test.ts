import { expect, test } from 'vitest';

import { buildPasswordCsv } from './password-csv';

const ROW = { employeeId: 'G-7', name: 'Zoë Çelik', temporaryPassword: 'secret' };

test('the file has a byte order mark, a header and one line for each row', () => {
  expect(buildPasswordCsv('QUAY', [ROW])).toBe(
    '\uFEFF"Company code","Employee ID","Name","Temporary password"\r\n' +
      '"QUAY","G-7","Zoë Çelik","secret"\r\n',
  );
});

test.each(['=1+1', '+1', '-1', '@A1', '00042', '123456789012', '12E3'])(
  '%s gets a leading apostrophe',
  employeeId => {
    expect(buildPasswordCsv('QUAY', [{ ...ROW, employeeId }])).toContain(`,"'${employeeId}",`);
  },
);

test('quotes and commas stay inside their cell', () => {
  expect(buildPasswordCsv('QUAY', [{ ...ROW, name: 'Vale, "Ines"' }])).toContain(
    ',"Vale, ""Ines""",',
  );
});
