import { oneLine } from './formats';

/** Names that differ only in case or spacing are one. Accents count: Müller and Muller are two clients. */
export const clientKey = (name: string) => oneLine(name).normalize().toLowerCase();
