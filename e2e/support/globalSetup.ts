import { startProductionPreview } from '../../dev/server/productionPreview';

/** Returns the teardown function. */
export default async function setUpPreview(): Promise<() => void> {
  const server = await startProductionPreview();
  process.env.PREVIEW_URL = server.url;
  return () => server.stop();
}
