/** Dials the first number in `phoneNumber`, without a label before it or an extension after it. */
export function getPhoneUrl(phoneNumber: string): string {
  const [firstNumber = ''] =
    /\+?\d+/.exec(phoneNumber.replace(/(?<=\+\d+\s*)\(0\)|[\s()./-]/g, '')) ?? [];
  return `tel:${firstNumber}`;
}
