import {useQuery} from '@tanstack/react-query';
import {useId, useState} from 'react';

import {useLanguage} from '../../shared/hooks/useLanguage';
import {useServices} from '../../shared/ports/services';
import type {DocumentRequest} from '../documents/documentRequest';
import {DOCUMENT_TYPES} from '../documents/documentTypes';
import {callFunction} from './callFunction';

type DocumentBuild = {
  /** Undefined until the selected part has been built. */
  pdfBase64: string | undefined;
  error: Error | null;
  retry: () => void;
  part: number;
  partCount: number;
  selectPart: (part: number) => void;
};

/** Has the server build a PDF, one part at a time. */
export const useDocumentBuild = ({kind, subject, ...request}: DocumentRequest): DocumentBuild => {
  const {backend} = useServices();
  const appLanguage = useLanguage();
  const [selection, setSelection] = useState<{part: number; partBoundaries?: string[]}>({part: 1});
  const input = {...request, ...selection, language: request.language ?? appLanguage};

  // Each screen builds its own copy once, so that it is current, audited and not kept afterwards.
  const {data, error, refetch} = useQuery({
    queryKey: ['document', useId(), kind, input],
    queryFn: () => callFunction(backend, DOCUMENT_TYPES[kind].call, input),
    staleTime: Infinity,
    gcTime: 0,
  });
  const partBoundaries = selection.partBoundaries ?? data?.partBoundaries ?? [];

  return {
    pdfBase64: data?.pdfBase64,
    error,
    retry: () => refetch(),
    part: selection.part,
    partCount: partBoundaries.length + 1,
    selectPart: part => setSelection({part, partBoundaries}),
  };
};
