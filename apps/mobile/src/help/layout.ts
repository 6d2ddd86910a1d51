import type { LayoutRoutes } from '../screens/layout/routes';
import type { HelpPages } from './types';

export const LAYOUT_HELP: HelpPages<LayoutRoutes & { Layout: undefined }> = {
  Layout: {
    title: 'Layout',
    summary: 'Your railroad and the places on it.',
    sections: [
      {
        heading: 'The layout card',
        text: 'Tap the pencil to enter the layout’s name, scale, gauge, size, era and notes.',
      },
      {
        heading: 'Locations',
        text: 'A location is a town, yard, junction or staging area. Tap + to add one, and tap a row to see its tracks, structures and devices. To bring locations in from a file, use More, then Import.',
      },
      {
        heading: 'The counts',
        text: 'A location’s turnouts are the sum of the turnouts on its tracks, and the total above the table adds up every location. The Structures column doesn’t count devices.',
      },
    ],
  },
  LayoutEditor: {
    title: 'Layout details',
    summary: 'The name, scale and size of your layout. Nothing here is required.',
    sections: [
      {
        heading: 'Scale and gauge',
        text: 'Choose a scale and its gauge fills in. You can type over the gauge, or choose Other for a scale that isn’t listed. The scale also sets the recommended weight of your cars.',
      },
      {
        heading: 'Units',
        text: 'Choose metric, or feet and inches. The choice applies at once to every length in Yardbook, and never changes a measurement that you have saved.',
      },
    ],
  },
  LocationDetail: {
    title: 'Location',
    summary: 'The tracks, structures and devices at one location.',
    sections: [
      {
        heading: 'Add, edit and delete',
        text: 'Use the Add button above each list. Tap a row to change it or to delete it.',
      },
      {
        heading: 'Rename or delete the location',
        text: 'Both are under the ⋯ button. Deleting a location also deletes its tracks, structures and devices. It can’t be deleted while a job starts or ends there; Yardbook lists those jobs.',
      },
    ],
  },
  LocationEditor: {
    title: 'Location name and notes',
    summary: 'Name a town, yard, junction or staging area.',
    sections: [
      {
        heading: 'After you save',
        text: 'A new location opens so that you can add its tracks. If you came from a job, you go back to the job with the location chosen. “Save and add another” stays here for the next name.',
      },
    ],
  },
  TrackEditor: {
    title: 'Track',
    summary: 'One track at a location, with its length and turnouts.',
    sections: [
      {
        heading: 'Turnouts',
        text: 'A turnout joins two tracks. Count it on just one of them, so that the totals come out right.',
      },
      {
        heading: 'Length',
        text: 'Enter the length as you would measure it on the layout, or leave it blank. Change the units in Settings, under More.',
      },
      {
        heading: 'Delete',
        text: 'Delete is under the ⋯ button. If jobs use the track, Yardbook names them first. They keep their location and lose only the track.',
      },
    ],
  },
  FixtureEditor: {
    title: 'Structure or device',
    summary: 'A building or a piece of equipment at a location.',
    sections: [
      {
        heading: 'Which kind',
        text: 'Structures are buildings and bridges, and count toward the layout’s total. Devices are signals, switch machines, detectors and the like. Notes are a good place for a device’s address.',
      },
      { heading: 'Delete', text: 'Delete is under the ⋯ button once it is saved.' },
    ],
  },
};
