export const RECORD_COUNTS = {
  usual: {
    locomotives: 300,
    cars: 1500,
    items: 2000,
    locations: 30,
    jobs: 50,
    photos: 1000,
    tasks: 200,
    links: 80,
    pdfs: 20,
    serviceEntries: 600,
  },
  large: {
    locomotives: 3000,
    cars: 15_000,
    items: 20_000,
    locations: 300,
    jobs: 500,
    photos: 10_000,
    tasks: 2000,
    links: 800,
    pdfs: 200,
    serviceEntries: 6000,
  },
};

export type DataSize = keyof typeof RECORD_COUNTS;
export type RecordCounts = (typeof RECORD_COUNTS)[DataSize];

export const DEFAULT_SEED = 1;
