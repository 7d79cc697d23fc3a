import {range} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';
import {Card} from './Card';
import {Column, Row} from './Layout';

type SkeletonProps = {rowCount?: number};

export const Skeleton = ({rowCount = 3}: SkeletonProps) => {
  const {t} = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('loading')} aria-busy>
      {range(rowCount).map(index => (
        <Row key={index}>
          <View style={[styles.shape, styles.disc]} />
          <Column gap="small" isFilling>
            <View style={[styles.shape, styles.longLine]} />
            <View style={[styles.shape, styles.shortLine]} />
          </Column>
        </Row>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  shape: {borderRadius: radii.pill, backgroundColor: colors.field},
  disc: {width: 48, height: 48},
  longLine: {width: '70%', height: 14},
  shortLine: {width: '40%', height: 12},
});
