/** A write in one user's history. A restore from backup loses the later ones, tags and all. */
export interface Checkpoint {
  seq: number;
  tag: string;
}

export interface Cursor {
  /** The device has seen every record up to this number. */
  position: number;
  /** The last write at the time, which covers what the device has read and what it has sent. */
  checkpoint: Checkpoint;
}

/** Where every account starts. */
export const ORIGIN: Checkpoint = { seq: 0, tag: 'origin' };

export const formatCursor = ({ position, checkpoint }: Cursor): string =>
  `${position}.${checkpoint.seq}.${checkpoint.tag}`;

export function parseCursor(text: string | null): Cursor | undefined {
  if (text === null) return { position: 0, checkpoint: ORIGIN };
  const [, position, seq, tag] = /^(\d{1,15})\.(\d{1,15})\.([\w-]+)$/.exec(text) ?? [];
  if (!tag || Number(position) > Number(seq)) return undefined;
  return { position: Number(position), checkpoint: { seq: Number(seq), tag } };
}
