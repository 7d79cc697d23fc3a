import {useMutation} from '@tanstack/react-query';
import {fromByteArray} from 'base64-js';
import {useState} from 'react';

import {
  type ImportOptions,
  type ImportPreview,
  importResidentsCall,
} from '../../../domain/import/calls';
import {useServices} from '../../shared/ports/services';
import {callFunction} from '../api/callFunction';

type ImportFile = {fileName: string; fileBase64: string};

/** A file with the options that produced `preview`, so that a commit saves what is shown. */
export type ImportDraft = {file: ImportFile; options: ImportOptions; preview: ImportPreview};

type ResidentImport = {
  draft: ImportDraft | null;
  isBusy: boolean;
  error: Error | null;
  pickFile: () => void;
  changeOptions: (draft: ImportDraft, options: ImportOptions) => void;
  commitDraft: (draft: ImportDraft) => void;
};

/** The steps of an import. A step that fails leaves the previous draft in place. */
export const useResidentImport = (onCommitted: (addedCount: number) => void): ResidentImport => {
  const {backend, documentPicker} = useServices();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const step = useMutation({mutationFn: (runStep: () => Promise<void>) => runStep()});

  const loadPreview = async (file: ImportFile, options: ImportOptions): Promise<void> => {
    const input = {...file, ...options, commit: false};
    setDraft({file, options, preview: await callFunction(backend, importResidentsCall, input)});
  };

  const pickFile = async (): Promise<void> => {
    const picked = await documentPicker.pickSpreadsheet();
    if (picked) {
      await loadPreview({fileName: picked.name, fileBase64: fromByteArray(picked.bytes)}, {});
    }
  };

  const commitDraft = async ({file, options}: ImportDraft): Promise<void> => {
    const input = {...file, ...options, commit: true};
    onCommitted((await callFunction(backend, importResidentsCall, input)).added);
  };

  return {
    draft,
    isBusy: step.isPending,
    error: step.error,
    pickFile: () => step.mutate(pickFile),
    changeOptions: ({file}, options) => step.mutate(() => loadPreview(file, options)),
    commitDraft: current => step.mutate(() => commitDraft(current)),
  };
};
