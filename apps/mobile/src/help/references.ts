import type { ReferencesRoutes } from '../screens/references/routes';
import type { HelpPages } from './types';

export const REFERENCES_HELP: HelpPages<ReferencesRoutes> = {
  References: {
    title: 'References',
    summary: 'Your manuals, wiring diagrams and links.',
    sections: [
      {
        heading: 'Add a PDF',
        text: 'Tap Add PDF and choose a file of up to 150 MB. Yardbook keeps its own copy, so the PDF opens without a connection and goes into your backups. You can then change its title and type.',
      },
      {
        heading: 'Add a link',
        text: 'Tap Add link and enter a title and a web address. Links open in your phone’s browser, which needs a connection.',
      },
      {
        heading: 'Find and open',
        text: 'Search by title or web address, or tap a type to show only that type. Tap a reference to open it.',
      },
      {
        heading: 'Edit and delete',
        text: 'Tap the pencil beside a reference. Delete is under the ⋯ button there.',
      },
    ],
  },
  ReferenceEditor: {
    title: 'Reference',
    summary: 'The title, type and web address of one reference.',
    sections: [
      {
        heading: 'Web address',
        text: 'Type “example.com” and Yardbook adds https:// for you. Only http and https addresses are accepted. A PDF needs no address.',
      },
      {
        heading: 'Type',
        text: 'The type sets the icon in the list and the filter that finds it. Any type can be a PDF or a link.',
      },
      {
        heading: 'Delete',
        text: 'Delete is under the ⋯ button. Deleting a PDF removes Yardbook’s copy, and leaves the file that you chose where it was.',
      },
    ],
  },
  PdfViewer: {
    title: 'Reading a PDF',
    summary: 'A PDF stored in Yardbook.',
    sections: [
      {
        heading: 'Scroll and zoom',
        text: 'Swipe up and down to move through the pages. Pinch or double-tap to zoom. Web links in the PDF open in your browser.',
      },
      {
        heading: 'Share',
        text: 'Share PDF, under the ⋯ button, sends a copy to another app. Use it to open a PDF that needs a password, or one whose pages stay blank.',
      },
      {
        heading: 'File is missing or damaged',
        text: 'Yardbook’s copy can’t be read. Tap Remove, then add the PDF again.',
      },
    ],
  },
};
