export interface PdfViewerProps {
  /** A URI from `FileStore.findUri`. */
  uri: string;
  /** The accessible name of the document. */
  title: string;
  onError: () => void;
}
