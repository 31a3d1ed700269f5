/** Return a tel: URL of the first number in `phoneNumber`, without any label or extension. */
export function getPhoneUrl(phoneNumber: string): string {
  const [firstNumber = ''] =
    /\+?\d+/.exec(phoneNumber.replace(/(?<=\+\d+\s*)\(0\)|[\s()./-]/g, '')) ?? [];
  return `tel:${firstNumber}`;
}
