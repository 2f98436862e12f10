export interface TagContent {
  /** The first record, if it is a link. That is the one that a phone opens. */
  link?: string;
  /** Tells one content from another. Empty for a blank tag. */
  fingerprint: string;
}

export interface HeldTag extends TagContent {
  /** Resolves once the link has been read back from the tag. */
  write(link: string): Promise<void>;
}

export type NfcState = 'on' | 'off' | 'missing';

export interface NfcReader {
  /** Android reads with no prompt. An iPhone reads only behind the system's sheet. */
  canListen: boolean;
  /** Reports the state now and whenever it changes. Returns the function that stops it. */
  watchState(onChange: (state: NfcState) => void): () => void;
  openSettings(): void;
  /** Waits for a tag, does the work and releases the reader. Its own failures are `TagProblem`s. */
  withTag<Result>(work: (tag: HeldTag) => Promise<Result>, signal?: AbortSignal): Promise<Result>;
  /** Takes every tap from the system, where `canListen`. Returns the function that stops it. */
  listen(onTag: (tag: TagContent) => void): () => void;
}
