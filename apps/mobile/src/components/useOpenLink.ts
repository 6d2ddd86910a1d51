import { UnsupportedUrlError } from '@yardbook/core/references/errors';
import { parseWebUrl } from '@yardbook/core/references/webUrl';
import { useShowError } from '../data/mutations';
import { useServices } from '../services/ServicesContext';

/** Returns a function that hands an http or https link to the system browser and refuses others. */
export function useOpenLink() {
  const { links } = useServices();
  const showError = useShowError();

  async function openWebUrl(text: string) {
    // Links inside a PDF or a restored backup have not been through the editor's validation.
    const url = parseWebUrl(text);
    if (url === null) throw new UnsupportedUrlError(text);
    await links.openUrl(url);
  }

  return (text: string) => {
    openWebUrl(text).catch((error: unknown) => showError('Link didn’t open', error));
  };
}
