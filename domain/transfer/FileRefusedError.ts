// prettier-ignore
export type RefusalReason =
  | 'too-large' | 'too-many-rows' | 'too-many-columns' | 'empty' | 'encoding' | 'unsupported'
  | 'unclosed-quote' | 'damaged' | 'route-only' | 'newer-backup';

/** The whole file cannot be imported. This is expected input, not a defect to report. */
export class FileRefusedError extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly rowNumber: number | null = null,
  ) {
    super(`File refused: reason=${reason}, rowNumber=${rowNumber}`);
    this.name = 'FileRefusedError';
  }
}
