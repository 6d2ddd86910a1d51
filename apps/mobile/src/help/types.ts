export interface HelpPage {
  title: string;
  /** One sentence, shown in the help list and at the top of the page. */
  summary: string;
  sections: readonly { heading: string; text: string }[];
}

/** One page for each route in `Routes`; a missing page is a type error. */
export type HelpPages<Routes> = Record<keyof Routes, HelpPage>;
