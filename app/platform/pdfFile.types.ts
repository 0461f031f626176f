import type { MailDraft } from '@/domain/mail';

/** Both resolve to false only where the system says that nothing left the app. */
export interface PdfHandle {
  share(): Promise<boolean>;
  mail(draft: MailDraft): Promise<boolean>;
}

export type MakePdf = (html: string, fileName: string) => Promise<PdfHandle>;
