import type { ImportRow } from '@beatline/api-client';

const BYTE_ORDER_MARK = '\uFEFF';
const HEADER = ['Company code', 'Employee ID', 'Name', 'Temporary password'];

const FORMULA_PATTERN = /^[=+\-@]/;
// Text that a spreadsheet would alter as a number: a leading zero, 12 or more digits, an exponent.
const LOSSY_NUMBER_PATTERN = /^(0\d+|\d{12,}|\d+e\d+)$/i;

type PasswordRow = Pick<ImportRow, 'employeeId' | 'name' | 'temporaryPassword'>;

function formatCell(text: string): string {
  const prefix = FORMULA_PATTERN.test(text) || LOSSY_NUMBER_PATTERN.test(text) ? "'" : '';
  return `"${prefix}${text.replaceAll('"', '""')}"`;
}

export function buildPasswordCsv(companyCode: string, rows: PasswordRow[]): string {
  const records = rows.map(row => [
    companyCode,
    row.employeeId,
    row.name,
    row.temporaryPassword ?? '',
  ]);
  const lines = [HEADER, ...records].map(cells => `${cells.map(formatCell).join(',')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
