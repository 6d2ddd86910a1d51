import type { ImportRoutes } from '../screens/import/routes';
import type { HelpPages } from './types';

export const IMPORT_HELP: HelpPages<ImportRoutes> = {
  Import: {
    title: 'Import',
    summary: 'Bring in a spreadsheet or a JMRI file instead of retyping it.',
    sections: [
      {
        heading: 'From a spreadsheet',
        text: 'Save it as CSV, copy it to this phone, then tap “Choose a file”. In Excel, choose File, Save As, then “CSV UTF-8”. It can list inventory, locomotives, cars or locations, with columns of any name in any order. Nothing is saved until you have reviewed the rows.',
      },
      {
        heading: 'With photos',
        text: 'Add a Photos column with each picture’s file name; separate several with semicolons. Then put the CSV and the pictures in one ZIP. Folders and capital letters don’t matter.',
      },
      {
        heading: 'From JMRI',
        text: 'From DecoderPro, use roster.xml, one locomotive’s XML file, the roster CSV, or a .roster export, which includes photos. From OperationsPro, use the car, engine or location file, as XML or CSV.',
      },
      {
        heading: 'Undo an import',
        text: '“Undo import” deletes everything that import added, with its photos, even if you have edited it since. It tells you how many first. Categories and copies you made on the roster stay. You can’t undo while a job uses one of the import’s locomotives or locations.',
      },
      {
        heading: 'Limits',
        text: 'A CSV or XML file can be up to 50 MB, with 100,000 rows and 500 columns. Each photo can be up to 150 MB.',
      },
    ],
  },
  ImportMapping: {
    title: 'Match columns',
    summary: 'Tell Yardbook what each column of your file holds.',
    sections: [
      {
        heading: 'Check the guesses',
        text: 'Each column shows a few of its values and where they will go. Tap one to change it. If accented letters look wrong, save the file as “CSV UTF-8” and choose it again.',
      },
      {
        heading: 'Line totals',
        text: 'Turn on “Line total” when a price covers the whole row. Yardbook divides it by the quantity, so 4 for 20.00 becomes 5.00 each. A price written like “$10 each” is never divided. Prices are never converted from another currency.',
      },
      {
        heading: 'No name or quantity column',
        text: 'Match several columns to Name, such as road, number and type, and they are joined. Without a quantity column, each item counts as 1.',
      },
      {
        heading: 'Other columns',
        text: 'A column that matches no field is added to the notes, unless you turn off “Keep other columns in notes”.',
      },
      {
        heading: 'Questions',
        text: 'Yardbook asks when the file doesn’t say: whether 1.250 means one and a quarter or over a thousand, what unit a length or weight is in, and whether locomotives without an address are DC.',
      },
    ],
  },
  ImportReview: {
    title: 'Review import',
    summary: 'See every row before anything is saved.',
    sections: [
      {
        heading: 'Errors',
        text: 'A red row can’t be imported as it is. Tap it to fix it, or uncheck it to leave it out. The ⋯ button includes or leaves out every row. A yellow note is only a warning.',
      },
      {
        heading: 'Missing photos',
        text: 'A photo that is missing or damaged is an error on its row. Correct the file name, or choose to import without it.',
      },
      {
        heading: 'Rows that start left out',
        text: 'Total rows and unused rows start unchecked. So do rows with the same name, or road and number, as something you already have, so that importing a file twice doesn’t double your list. Check any that you want.',
      },
      {
        heading: 'All or nothing',
        text: 'If the import fails or you cancel it, nothing is added.',
      },
    ],
  },
  ImportRow: {
    title: 'Fix a row',
    summary: 'Change one row before it is imported.',
    sections: [
      {
        heading: 'Edit the values',
        text: 'Fields with an error come first. Correct them, then tap “Use these values”. Your file isn’t changed.',
      },
      {
        heading: 'Function keys',
        text: 'A key with a label is latching. Add “(momentary)” after the label for one that isn’t.',
      },
    ],
  },
  ImportResult: {
    title: 'Import finished',
    summary: 'Your rows are saved.',
    sections: [
      {
        heading: 'Changed your mind?',
        text: 'Go to More, then Import, and tap “Undo import” under the file’s name. You can do that at any time.',
      },
    ],
  },
};
