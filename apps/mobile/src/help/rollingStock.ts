import type { RollingStockRoutes } from '../screens/rollingStock/routes';
import type { HelpPages } from './types';

export const ROLLING_STOCK_HELP: HelpPages<RollingStockRoutes> = {
  CarEditor: {
    title: 'Car',
    summary: 'Everything about one car. Only the reporting mark and number are required.',
    sections: [
      {
        heading: 'Mark, number and type',
        text: 'Enter the mark and number as they are lettered on the car. Yardbook tells you when another car has the same ones, and still lets you save. The car type can be anything you like, and it picks the car’s icon.',
      },
      {
        heading: 'Weights',
        text: 'Choose the unit that you weighed the car in, then enter the empty and loaded weights. Changing the unit doesn’t change the numbers. The roster converts for display, at 28.35 g to the ounce.',
      },
      {
        heading: 'Recommended weight',
        text: 'Set your scale on the Layout tab and enter the car’s length in scale feet, such as 40 for a 40 ft boxcar. Yardbook then shows the weight that NMRA RP-20.1 recommends, and how far over or under the empty car is. It is only advice, and there is none for Z, OO or G.',
      },
      {
        heading: 'Capacity and loads',
        text: 'Capacity has its own unit, such as tons or gallons. To add a load, tap a suggestion, or type it and tap +. Commas separate several. Tap a load to remove it. A load that you typed but didn’t add is saved too.',
      },
      {
        heading: 'Photos',
        text: 'Add photos from the camera or your library. The first one is the cover. Photo changes are kept when you tap Save.',
      },
      {
        heading: 'Entering several',
        text: '“Save and add another” keeps the mark, type, model, units and storage location for the next car. Duplicate, under the ⋯ button, copies everything except the number and photos.',
      },
      {
        heading: 'Service log and Delete',
        text: 'Both are under the ⋯ button once the car is saved. Deleting a car also deletes its photos and service log.',
      },
    ],
  },
};
