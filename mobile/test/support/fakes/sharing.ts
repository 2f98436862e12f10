jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

/** Tests read what was written from `files`, by URI. */
jest.mock('expo-file-system', () => {
  const files = new Map();
  class Entry {
    uri;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    contents = () => [...files.keys()].filter((uri) => uri.startsWith(this.uri));
    get exists() {
      return this.contents().length > 0;
    }
    delete = () => this.contents().forEach((uri) => files.delete(uri));
  }
  class File extends Entry {
    create = () => void files.set(this.uri, '');
    write = (text) => void files.set(this.uri, text);
  }
  return { files, File, Directory: Entry, Paths: { cache: 'file:///cache' } };
});
