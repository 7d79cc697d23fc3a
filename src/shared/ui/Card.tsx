import {Children, Fragment, type ReactNode, isValidElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Divider} from './Layout';

export const Card = ({style, ...viewProps}: ViewProps) => (
  <View {...viewProps} style={[styles.card, style]} />
);

type RowsCardProps = {children: ReactNode};

/** A card whose children are rows with a rule between them. */
export const RowsCard = ({children}: RowsCardProps) => (
  <Card style={styles.rows}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={isValidElement(child) ? child.key : index}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

type CaptionedGroupProps = {caption: string; children: ReactNode};

/** Puts a caption on a lilac band above a card. */
export const CaptionedGroup = ({caption, children}: CaptionedGroupProps) => (
  <View style={styles.group}>
    <AppText role="heading" aria-level={2} isCentered style={styles.caption}>
      {caption}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.gutter,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  rows: {gap: 0, paddingVertical: spacing.small},
  group: {borderRadius: radii.card, backgroundColor: colors.field},
  caption: {paddingHorizontal: spacing.card, paddingVertical: spacing.small},
});
