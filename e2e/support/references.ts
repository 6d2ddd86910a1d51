import type { Page } from '@playwright/test';
import { createTextPdf } from '../../dev/data/textPdf';
import { clickButton, locateText, openTab } from './actions';
import { chooseFiles } from './files';

const PASSWORD_HASH = `<${'ab'.repeat(32)}>`;
/** The empty password does not match these hashes, so a reader asks for one. */
const ENCRYPTION_ENTRIES = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${PASSWORD_HASH} /U ${PASSWORD_HASH} >> /ID [<01> <01>]`;

const validPdf = Buffer.from(
  createTextPdf([{ heading: 'Track bus', lines: ['14 AWG'] }]),
).toString();

const PDF_CONTENTS = {
  valid: validPdf,
  passwordProtected: validPdf.replace('/Root', `${ENCRYPTION_ENTRIES} /Root`),
  truncated: validPdf.slice(0, 20),
  html: '<html>Not found</html>',
};

export async function openReferences(page: Page) {
  await openTab(page, 'More');
  await locateText(page, 'References', { exact: true }).click();
}

/** Picks a file named "Track bus.pdf". */
export function choosePdf(page: Page, kind: keyof typeof PDF_CONTENTS) {
  const buffer = Buffer.from(PDF_CONTENTS[kind]);
  return chooseFiles(page, 'Add PDF', [
    { name: 'Track bus.pdf', mimeType: 'application/pdf', buffer },
  ]);
}

export async function addAndOpenPdf(page: Page, kind: keyof typeof PDF_CONTENTS) {
  await openReferences(page);
  await choosePdf(page, kind);
  await clickButton(page, 'Save');
  await locateText(page, 'Track bus', { exact: true }).click();
}
