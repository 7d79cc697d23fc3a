import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ResultFile} from '../../../domain/results/resultFile';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight, useMember} from '../../features/session/useSession';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {ShareResultCheckbox} from './ShareResultCheckbox';

type ResultRowProps = {result: ResultFile};

export const ResultRow = ({result}: ResultRowProps) => {
  const {t} = useTranslation('results');
  const {formatDate, joinParts} = useFormat();
  const navigation = useAppNavigation();
  const isFamily = useMember().role === 'family';
  const canShare = useHasRight('shareResults');
  const isPdf = result.mime === 'application/pdf';
  const hasSharedLabel = result.sharedWithFamily && !isFamily && !canShare;

  return (
    <View role="group" aria-label={result.title}>
      <ListRow
        title={result.title}
        titleVariant={isFamily ? 'large' : 'strong'}
        subtitle={joinParts(formatDate(result.resultDate), hasSharedLabel && t('share.shared'))}
        leading={<IconDisc icon={isPdf ? FileText : ImageIcon} tone={isPdf ? 'violet' : 'teal'} />}
        onPress={() => navigation.navigate('Result', {resultId: result.id})}
      />
      {canShare && <ShareResultCheckbox result={result} />}
    </View>
  );
};
