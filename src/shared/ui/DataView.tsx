import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../hooks/useIsOnline';
import {EmptyState} from './EmptyState';
import {ErrorNotice} from './Notice';
import {Skeleton} from './Skeleton';

/** `data` is undefined until the server has answered. That differs from an empty result. */
export type Loadable<T> = {
  data: T | undefined;
  hasError: boolean;
  /** True while the server cannot be reached, whatever the device says of its network. */
  isDisconnected?: boolean;
  retry: () => void;
};

type LoadStatusProps = {source: Loadable<unknown>};

/** Shows the skeleton, the offline state or the inline retry. Renders nothing once all is well. */
export const LoadStatus = ({source}: LoadStatusProps) => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (source.hasError) {
    return (
      <ErrorNotice message={t('loadFailed')} action={{label: t('retry'), onPress: source.retry}} />
    );
  }
  if (source.data !== undefined) {
    return null;
  }
  if (!isOnline || source.isDisconnected) {
    return (
      <EmptyState icon={CloudOff} title={t('notLoaded.title')} message={t('notLoaded.message')} />
    );
  }
  return <Skeleton />;
};

type DataViewProps<T> = {source: Loadable<T>; children: (data: T) => ReactNode};

/** Renders `children` with the last known data, below its load status. */
export const DataView = <T,>({source, children}: DataViewProps<T>) => (
  <>
    <LoadStatus source={source} />
    {source.data !== undefined && children(source.data)}
  </>
);

/** Combines the status of several sources around data that was derived from them. */
export const combineSources = <T,>(
  data: T | undefined,
  sources: Loadable<unknown>[],
): Loadable<T> => ({
  data,
  hasError: sources.some(source => source.hasError),
  isDisconnected: sources.some(source => source.isDisconnected),
  retry: () => sources.forEach(source => source.retry()),
});
