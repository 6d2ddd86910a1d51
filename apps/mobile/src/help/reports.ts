import { BYTES_PER_MEGABYTE } from '@yardbook/core/limits';
import { MAX_REPORT_PHOTO_BYTES, MAX_REPORT_PHOTO_COUNT } from '@yardbook/core/reports/photos';
import type { ReportsRoutes } from '../screens/reports/routes';
import type { HelpPages } from './types';

const PRINT_AND_SHARE_SECTION = {
  heading: 'Print, share or save',
  text: 'Print opens your phone’s printing screen. Share PDF sends the file to another app, such as mail. The folder button at the top saves a copy in a folder you choose. Yardbook doesn’t keep the PDF; make it again whenever you like.',
};

export const REPORTS_HELP: HelpPages<ReportsRoutes> = {
  Reports: {
    title: 'Reports',
    summary: 'Paperwork for your railroad, to print or to share as a PDF.',
    sections: [
      {
        heading: 'Make a report',
        text: 'Tap a report, choose its filters, then tap Preview. Reports are made on your phone and need no internet. Every page has your layout’s name, the date, the filters and a page number. Set the name on the Layout tab.',
      },
      {
        heading: 'For an operating session',
        text: 'Job sheet prints one job, or every Ready job on its own page. Locomotive cards and car cards print several to a sheet; cut along the dashed lines. Card stock holds up best.',
      },
      {
        heading: 'For insurance',
        text: 'Choose Inventory and turn on Photos. It lists each item’s value, with a subtotal for each category and the total. Keep a copy away from the train room.',
      },
      {
        heading: 'For buyers',
        text: 'For sale shows asking prices and photos. It never shows your own values, storage locations or notes.',
      },
    ],
  },
  ReportOptions: {
    title: 'Report options',
    summary: 'Choose what goes in the report, then tap Preview.',
    sections: [
      {
        heading: 'Filters',
        text: 'Leave a filter on All to include everything. The filters you choose are printed at the top of each page.',
      },
      {
        heading: 'Photos',
        text: `The roster, the inventory and the for-sale list can show each record’s cover photo. One report holds up to ${MAX_REPORT_PHOTO_COUNT} photos or ${MAX_REPORT_PHOTO_BYTES / BYTES_PER_MEGABYTE} MB of them. Past that, records print without their photo, and the preview says how many were left out. To get them all, print one category or availability at a time.`,
      },
      {
        heading: 'Weights and paper',
        text: 'Car weights all print in the unit you choose here, however you entered them. The paper size, Letter or A4, is remembered for every report and is also in Settings.',
      },
    ],
  },
  ReportPreview: {
    title: 'Report preview',
    summary: 'The finished PDF, just as it will print. Scroll for more pages and pinch to zoom.',
    sections: [
      PRINT_AND_SHARE_SECTION,
      {
        heading: 'Long entries',
        text: 'An entry moves to the next page rather than break in two. Only one that is longer than a whole page carries over, marked “continued”. A card that overflows carries on to a second card.',
      },
      {
        heading: 'Too long for one PDF',
        text: 'A report of many hundreds of pages can be more than a phone can turn into one PDF. Use a filter to print it in parts.',
      },
      {
        heading: 'Nothing to print',
        text: 'When no record matches, Yardbook says so and makes no PDF. Go back and change the filters.',
      },
    ],
  },
  JobSheet: {
    title: 'Job sheet',
    summary: 'One job on paper, to hand to its crew.',
    sections: [
      {
        heading: 'What is on it',
        text: 'The route and tracks, each locomotive with its address and labeled function keys, the numbered steps with boxes to check off, and lines for the crew and times.',
      },
      PRINT_AND_SHARE_SECTION,
      {
        heading: 'Several jobs, or other paper',
        text: 'To print every Ready job at once, or to switch between Letter and A4, go to More, then Reports, then Job sheet.',
      },
    ],
  },
};
