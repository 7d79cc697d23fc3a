import {useCallback, useEffect, useState} from 'react';

import {useMediaUrl} from './useMediaUrl';

type StoredFileState = {
  /** Undefined while loading and after a failure. */
  url: string | undefined;
  hasFailed: boolean;
  handleError: () => void;
  retry: () => void;
};

/** Tracks both steps of showing a stored file: getting its URL, and loading that URL. */
export const useStoredFile = (key: string): StoredFileState => {
  const {data: url, hasError, isDisconnected, retry} = useMediaUrl(key);
  const [failedUrl, setFailedUrl] = useState<string>();
  const handleError = useCallback(() => setFailedUrl(url), [url]);

  useEffect(() => setFailedUrl(undefined), [isDisconnected]);

  const hasFailed = url ? url === failedUrl : hasError || Boolean(isDisconnected);
  return {
    url: hasFailed ? undefined : url,
    hasFailed,
    handleError,
    retry: () => {
      setFailedUrl(undefined);
      retry();
    },
  };
};
