export class InvalidPdfError extends Error {
  constructor(fileName: string) {
    super(`${fileName} has no %PDF- header`);
  }
}

export class UnsupportedUrlError extends Error {
  constructor(url: string) {
    super(`Expected an http or https URL, got ${url}`);
  }
}
