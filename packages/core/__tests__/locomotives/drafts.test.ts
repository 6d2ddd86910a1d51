import { createDuplicateDraft } from '../../src/locomotives/drafts';
import { buildLocomotiveInput, createPhotoDraft } from '../support/records';
import { createTestContext } from '../support/testContext';

test('omits the photos from a duplicate, so that two records never share a file', async () => {
  const photo = await createPhotoDraft(await createTestContext());

  const draft = createDuplicateDraft(buildLocomotiveInput({ photos: [photo] }));

  expect(draft.photos).toEqual([]);
});
