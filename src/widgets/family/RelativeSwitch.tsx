import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {useTranslation} from 'react-i18next';

import {useSelectedRelative} from '../../features/family/useSelectedRelative';
import {LoadStatus} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';

/** Chooses among several relatives, or says why none is shown. Renders nothing for exactly one. */
export const RelativeSwitch = () => {
  const {t} = useTranslation('family');
  const {source, relative, selectRelative} = useSelectedRelative();
  const options = (source.data ?? []).map(({id, fullName}) => ({value: id, label: fullName}));

  return (
    <>
      <LoadStatus source={source} />
      {source.data?.length === 0 && (
        <EmptyState
          icon={HeartHandshake}
          title={t('noRelative.title')}
          message={t('noRelative.message')}
        />
      )}
      {relative && options.length > 1 && (
        <SegmentedControl
          label={t('relatives')}
          options={options}
          value={relative.id}
          onChange={selectRelative}
        />
      )}
    </>
  );
};
