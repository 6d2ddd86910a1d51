import { PDF_DIRECTORY } from '@yardbook/core/files/paths';
import type { FileStore } from '@yardbook/core/files/fileStore';
import type { Reference } from '@yardbook/core/references/schema';
import { SOUND_FUNCTION_LABELS } from '../functionLabels';
import { addRecord, type DataSet } from '../records';
import { createTextPdf, type TextPage } from '../textPdf';

const DOCUMENTS: { title: string; type: Reference['type']; pages: TextPage[] }[] = [
  {
    title: 'Sound decoder quick guide',
    type: 'Manual',
    pages: [
      {
        heading: 'Sound decoder quick guide',
        lines: [
          '1. Remove the shell and the dummy plug.',
          '2. Seat the decoder on the 21-pin socket.',
          '3. Test on the programming track at address 3.',
          '4. Set the address to the road number.',
        ],
      },
      {
        heading: 'Function keys',
        lines: SOUND_FUNCTION_LABELS.map((label, index) => `F${index + 1}   ${label}`),
      },
      {
        heading: 'Common settings',
        lines: [
          'CV 1   Short address',
          'CV 3   Acceleration',
          'CV 4   Deceleration',
          'CV 17 and 18   Long address',
          'CV 29   Configuration',
        ],
      },
    ],
  },
  {
    title: 'Easton Yard wiring',
    type: 'Wiring',
    pages: [
      {
        heading: 'Easton Yard wiring',
        lines: [
          'Red, 14 AWG   Track bus, front rail',
          'Black, 14 AWG   Track bus, rear rail',
          'Green, 22 AWG   Frog feeders',
          'Yellow, 18 AWG   12 V accessory bus',
        ],
      },
    ],
  },
];

const LINKS = [
  { title: 'NMRA standards', url: 'https://www.nmra.org/' },
  { title: 'JMRI DecoderPro', url: 'https://www.jmri.org/' },
];

export async function addSampleReferences(dataSet: DataSet, files: FileStore): Promise<void> {
  for (const { pages, ...fields } of DOCUMENTS) {
    const fileUri = `${PDF_DIRECTORY}/${dataSet.createId()}.pdf`;
    await files.writeBytes(fileUri, createTextPdf(pages));
    addRecord(dataSet, 'Reference', { ...fields, url: null, fileUri });
  }
  for (const link of LINKS)
    addRecord(dataSet, 'Reference', { ...link, type: 'Link', fileUri: null });
}
