import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { PDF_MIME_TYPE, readPdf } from '@/services/licences';
import type { ExternalFile } from '@/types/files';

import { LOCAL_QUERY_OPTIONS } from './localQueryOptions';
import { useAction } from './useAction';
import { usePhone } from './usePhone';

/** Holds a picked or shared file, and reads and validates it at once. */
export function usePdfFile(initialFile: ExternalFile | null, onPick: (file: ExternalFile) => void) {
  const phone = usePhone();
  const [file, setFile] = useState(initialFile);
  const { data, isError, isLoading } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['pdfFile', file?.uri],
    queryFn: file ? () => readPdf(phone, file) : skipToken,
    gcTime: 0,
  });
  const picker = useAction(async ({ pickDocument }) => {
    const pickedFile = await pickDocument([PDF_MIME_TYPE]);
    if (!pickedFile) return;
    setFile(pickedFile);
    onPick(pickedFile);
  });
  return {
    name: file?.name,
    bytes: data?.bytes,
    problem: isError ? ('unreadable' as const) : data?.problem,
    isLoading,
    pickFile: picker.run,
  };
}
