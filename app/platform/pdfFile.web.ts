import { openURL } from 'expo-linking';

import type { MakePdf } from './contracts';

/** A browser cannot make the file itself: the previewed pages go to its print dialog. */
export const makePdf: MakePdf = async (_html, fileName) => {
  async function share() {
    const pages = document.querySelector<HTMLIFrameElement>('iframe[data-testid="pdf-pages"]')?.contentWindow;
    if (!pages) throw new Error('No pages are shown');
    // The dialog proposes the tab's title as the file name.
    const { title } = document;
    document.title = fileName.replace(/\.pdf$/, '');
    pages.print();
    document.title = title;
  }
  return {
    share,
    async mail(subject) {
      await share();
      await openURL(`mailto:?subject=${encodeURIComponent(subject)}`);
    },
  };
};
