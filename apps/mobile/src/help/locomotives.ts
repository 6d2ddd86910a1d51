import type { LocomotiveRoutes } from '../screens/locomotives/routes';
import type { HelpPages } from './types';

export const LOCOMOTIVE_HELP: HelpPages<LocomotiveRoutes & { Roster: undefined }> = {
  Roster: {
    title: 'Roster',
    summary: 'Your locomotives and rolling stock.',
    sections: [
      {
        heading: 'Add and edit',
        text: 'Choose Locomotives or Rolling Stock, then tap + to add one. Tap any row to open it. If you already keep a spreadsheet or a JMRI roster, use More, then Import.',
      },
      {
        heading: 'Find a locomotive',
        text: 'Search by road, number, model, maker, address, decoder, storage or notes. The buttons under the search box show only the locomotives that are available, in the shop, stored or retired. The button inside the search box changes the order.',
      },
      {
        heading: 'Shared addresses',
        text: 'When two locomotives answer to the same DCC address, a “Shared address” filter appears. Sort by DCC address to see them side by side.',
      },
      {
        heading: 'The rolling stock table',
        text: 'The headings and the first column stay put while you scroll. Tap a heading to sort, and tap it again to reverse. Drag the bar at a heading’s right edge to resize its column; Yardbook remembers the width. Swipe sideways for more columns.',
      },
      {
        heading: 'Find a car',
        text: 'Search by mark, number, type, model, load, storage location or notes. The g and oz buttons change the unit that weights are shown in, here and in reports. The weights you entered don’t change.',
      },
      {
        heading: 'Underweight cars',
        text: 'Once your layout has a scale, the NMRA column shows how far each empty car is over or under the recommended weight, and “Underweight” lists the light ones. A car needs a length and an empty weight. There is no recommendation for Z, OO or G.',
      },
      {
        heading: 'Service due',
        text: 'A wrench marks a locomotive or car whose service log has work due. Open it, tap ⋯, then Service log to log the work as done.',
      },
    ],
  },
  LocomotiveEditor: {
    title: 'Locomotive',
    summary: 'Everything about one locomotive. Only the road number and model are required.',
    sections: [
      {
        heading: 'Basic A',
        text: 'The road, number, model and maker, with the build year (1800 to this year), horsepower (up to 20,000) and your notes.',
      },
      {
        heading: 'Basic B',
        text: 'Choose DCC or DC. A DCC locomotive needs an address from 1 to 10239. Below 128 an address can be short or long: short 25 and long 0025 are different. Yardbook tells you when another locomotive has the same address, and still lets you save. Only an Available locomotive can be put on a job.',
      },
      {
        heading: 'Functions',
        text: 'Label F0 to F28 as your decoder has them. A latching key stays on until you press it again; turn Latching off for a horn or whistle. “Copy from…” fills every key from another locomotive or from a common decoder. The decoder lists are starting points, so check them against your manual.',
      },
      {
        heading: 'Photos',
        text: 'Add photos from the camera or your library. The first one is the cover that the roster shows. Photo changes are kept when you tap Save.',
      },
      {
        heading: 'Entering several',
        text: '“Save and add another” keeps the road, model, maker and storage for the next locomotive. Duplicate, under the ⋯ button, copies everything except the road number, address and photos.',
      },
      {
        heading: 'Service log and Delete',
        text: 'Both are under the ⋯ button once the locomotive is saved. A locomotive on a job can’t be deleted until you take it off that job.',
      },
    ],
  },
};
