import { useQuery } from '@tanstack/react-query';

import type { PdfViewerProps } from '@/types/pdf';

/** The file store keeps no MIME type, and the browser needs one to use its PDF viewer. */
async function createPdfUrl(uri: string): Promise<string> {
  const bytes = await (await fetch(uri)).arrayBuffer();
  return URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
}

export function BrowserPdfViewer({ uri, title }: PdfViewerProps) {
  const { data: pdfUrl } = useQuery({
    queryKey: ['browserPdfUrl', uri],
    queryFn: () => createPdfUrl(uri),
    networkMode: 'always',
    staleTime: Infinity,
    throwOnError: true,
  });
  if (!pdfUrl) return null;
  return (
    <iframe title={title} src={`${pdfUrl}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
  );
}
