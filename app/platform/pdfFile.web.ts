import { openURL } from 'expo-linking';

import { mailtoLink } from '@/domain/mail';

import type { MakePdf } from './pdfFile.types';

const LOAD_TIMEOUT_MS = 10_000;
const POLL_MS = 20;

/** The preview's window, once it shows exactly these pages. Just after a purchase it still has the old ones. */
async function previewOf(html: string): Promise<Window> {
  for (let waited = 0; waited < LOAD_TIMEOUT_MS; waited += POLL_MS) {
    const frames = document.querySelectorAll<HTMLIFrameElement>('iframe[data-pages="loaded"]');
    const shown = [...frames].find((frame) => frame.srcdoc === html && frame.offsetWidth > 0);
    if (shown?.contentWindow) return shown.contentWindow;
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
  throw new Error('The pages are not shown');
}

/** A browser cannot make the file itself: the previewed pages go to its print dialog. */
export const makePdf: MakePdf = async (html, fileName) => {
  async function share() {
    const preview = await previewOf(html);
    // The dialog proposes the tab's title as the file name.
    const { title } = document;
    document.title = fileName.replace(/\.pdf$/, '');
    preview.print();
    document.title = title;
    return true;
  }
  return {
    share,
    async mail(draft) {
      await share();
      await openURL(mailtoLink(draft));
      return true;
    },
  };
};
