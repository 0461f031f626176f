export interface MailDraft {
  subject: string;
  recipients: string[];
}

const ADDRESS = /[^\s@<>(),;:"]+@[^\s@<>(),;:"]*[^\s@<>(),;:".]/g;

/** The addresses in what was typed or pasted, such as "Keller <r@keller.ch>; info@keller.ch". */
export const mailAddresses = (text: string): string[] => text.match(ADDRESS) ?? [];

const NAMED_ADDRESS = /(?:^|[\s,;])[^@<>]*<([^<>]*)>/g;

/** Something in it is neither an address nor the name before one. It is still kept, and only gets a hint. */
export const isDoubtfulEmail = (text: string) =>
  text
    .replace(NAMED_ADDRESS, ' $1')
    .split(/[\s,;]+/)
    .some((address) => address !== '' && !/^[^@]+@[^@.]+(\.[^@.]+)+$/.test(address));

/** Every part is encoded, so that no address or subject can add a field of its own. */
export function mailtoLink({ subject, recipients }: MailDraft): string {
  const to = recipients.map((address) => address.split('@').map(encodeURIComponent).join('@'));
  return `mailto:${to.join(',')}?subject=${encodeURIComponent(subject)}`;
}
