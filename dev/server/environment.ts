import { z } from 'zod';

/** The environment variables of the preview, browser tests, screenshots and benchmarks. */
export const environment = z
  .object({
    CHROMIUM_PATH: z.string().default('chromium'),
    PREVIEW_PORT: z.coerce.number().int().optional(),
    /** Set by Playwright's global set-up, before the workers load the configuration again. */
    PREVIEW_URL: z.string().optional(),
    SKIP_BUILD: z.stringbool().default(false),
    VARIANTS: z.string().default(''),
  })
  .parse(process.env);
