/** Splits a batch to fit NOTIFY's limit of 8,000 bytes, and joins it again. */

// Base64 turns these into 7,800 characters, which leaves room for the label.
const BYTES_PER_PARCEL = 5850;

/** Each parcel says how many follow. That also keeps them distinct, as NOTIFY drops repeats. */
export function toParcels(batch: unknown): string[] {
  const bytes = Buffer.from(JSON.stringify(batch));
  const count = Math.ceil(bytes.length / BYTES_PER_PARCEL);
  return Array.from({ length: count }, (_, index) => {
    const start = index * BYTES_PER_PARCEL;
    return `${count - index - 1} ${bytes.toString('base64', start, start + BYTES_PER_PARCEL)}`;
  });
}

/** PostgreSQL delivers one transaction's parcels together and in order, so one list of pieces is enough. */
export function parcelJoiner<Batch>(): (parcel: string) => Batch | undefined {
  const pieces: Buffer[] = [];
  return (parcel) => {
    const [following, piece = ''] = parcel.split(' ');
    pieces.push(Buffer.from(piece, 'base64'));
    return following === '0' ? (JSON.parse(Buffer.concat(pieces.splice(0)).toString()) as Batch) : undefined;
  };
}
