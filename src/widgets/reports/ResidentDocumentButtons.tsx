import Ambulance from 'lucide-react-native/icons/ambulance';
import Printer from 'lucide-react-native/icons/printer';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Resident} from '../../../domain/residents/resident';
import {useAppNavigation} from '../../features/navigation/routes';
import {Button, IconButton} from '../../shared/ui/Button';
import {Row} from '../../shared/ui/Layout';

type ResidentDocumentButtonsProps = {resident: Resident};

export const ResidentDocumentButtons = ({resident}: ResidentDocumentButtonsProps) => {
  const {t} = useTranslation('reports');
  const navigation = useAppNavigation();
  const {id: residentId, fullName: subject} = resident;

  return (
    <Row gap="tiny" style={styles.shrinking}>
      <Button
        label={t('openTransferSheet')}
        variant="secondary"
        icon={Ambulance}
        style={styles.shrinking}
        onPress={() =>
          navigation.navigate('Document', {kind: 'transferSheet', residentId, subject})
        }
      />
      <IconButton
        label={t('title')}
        icon={Printer}
        color="blue"
        onPress={() => navigation.navigate('Reports', {residentId})}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  shrinking: {flexShrink: 1},
});
