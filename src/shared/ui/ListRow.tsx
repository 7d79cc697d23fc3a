import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';
import type {TextVariant} from '../theme/typography';
import {AppText} from './AppText';
import {DirectionalIcon} from './Icon';
import {Row} from './Layout';
import {Tappable, type TappableProps} from './Tappable';

type ListRowProps = Omit<TappableProps, 'children'> & {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  /** A further line below the subtitle. */
  detail?: string;
  leading?: ReactNode;
  /** Replaces the chevron, and drops below the text when the row is too narrow for both. */
  trailing?: ReactNode;
  /** The width that the text keeps beside `trailing`. */
  minTextWidth?: number;
};

export const ListRow = ({
  title,
  titleVariant = 'strong',
  subtitle,
  detail,
  leading,
  trailing,
  minTextWidth = 130,
  ...tappableProps
}: ListRowProps) => {
  const content = (
    <Row style={styles.row}>
      {leading}
      <Row gap="small" isFilling isWrapping>
        <View style={[styles.text, {flexBasis: minTextWidth}]}>
          <AppText variant={titleVariant}>{title}</AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
          {detail ? <AppText variant="caption">{detail}</AppText> : null}
        </View>
        {trailing}
      </Row>
      {tappableProps.onPress && trailing === undefined && (
        <DirectionalIcon icon={ChevronRight} color="outline" size={20} />
      )}
    </Row>
  );
  return tappableProps.onPress ? (
    <Tappable {...tappableProps}>{content}</Tappable>
  ) : (
    <View style={tappableProps.style}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.small},
  text: {flexGrow: 1, flexShrink: 1},
});
