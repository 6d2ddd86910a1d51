export class DuplicateCategoryError extends Error {
  constructor(readonly existingName: string) {
    super(`A Category row named "${existingName}" already exists`);
  }
}
