export interface MailDraft {
  subject: string;
  recipients: string[];
}

const ADDRESS = /[^\s@<>(),;:"]+@[^\s@<>(),;:"]*[^\s@<>(),;:".]/g;

/** The addresses in what was typed or pasted, such as "Keller <r@keller.ch>; info@keller.ch". */
export const mailAddresses = (text: string): string[] => text.match(ADDRESS) ?? [];

/** Every part is encoded, so that no address or subject can add a field of its own. */
export function mailtoLink({ subject, recipients }: MailDraft): string {
  const to = recipients.map((address) => address.split('@').map(encodeURIComponent).join('@'));
  return `mailto:${to.join(',')}?subject=${encodeURIComponent(subject)}`;
}
