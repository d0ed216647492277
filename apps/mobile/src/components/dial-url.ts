/** Converts a number as a property writes it. A comma makes the dialer pause before an extension. */
export function toDialUrl(phoneNumber: string): string {
  const dialString = phoneNumber.replace(/(?:ext\D*|x\s*)(?=\d+$)/i, ',').replace(/[^\d+,]/g, '');
  return `tel:${dialString}`;
}
