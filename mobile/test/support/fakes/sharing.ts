jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

/** Tests read what was written from `files`, by URI. */
jest.mock('expo-file-system', () => {
  const files = new Map();
  class File {
    uri;
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create = () => void files.set(this.uri, '');
    write = (text) => void files.set(this.uri, text);
  }
  return { files, File, Paths: { cache: 'file:///cache' } };
});
