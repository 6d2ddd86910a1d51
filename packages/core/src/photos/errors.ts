export class UnreadableImageError extends Error {
  constructor(uri: string, cause: unknown) {
    super(`Cannot decode the image at ${uri}`, { cause });
  }
}
