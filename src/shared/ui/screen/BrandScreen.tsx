import {NavigationContext, useIsFocused} from '@react-navigation/native';
import Flower from 'lucide-react-native/icons/flower';
import {type ReactNode, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';

import {colors} from '../../theme/colors';
import {contentWidths, radii, spacing, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {AppText} from '../AppText';
import {BrandGradient} from '../BrandGradient';
import {Icon} from '../Icon';
import {Column, Row} from '../Layout';

const CURVE_HEIGHT = 14;

const LightStatusBar = () => (useIsFocused() ? <StatusBar barStyle="light-content" /> : null);

type BrandScreenProps = {
  /** Shown on the gradient, below the app's name. */
  header: ReactNode;
  /** Shown opposite the app's name. */
  action?: ReactNode;
  width?: keyof typeof contentWidths;
  children: ReactNode;
};

/** A scrolling screen under the gradient header with its curved foot: homes and sign-in. */
export const BrandScreen = ({header, action, width = 'page', children}: BrandScreenProps) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const bottomInset = navigation?.getState().type === 'tab' ? 0 : insets.bottom;
  const frame = {
    maxWidth: contentWidths[width],
    paddingHorizontal: Math.max(insets.left, insets.right) + spacing.gutter,
  };

  return (
    <View style={styles.page}>
      {navigation && insets.top > 0 && <LightStatusBar />}
      <View style={[styles.brand, {height: insets.top}]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        tabIndex={0}
      >
        <View style={styles.brand}>
          <BrandGradient isDiagonal />
          <Column gap="small" style={[styles.frame, frame, styles.header]}>
            <Row isSpread style={styles.brandRow}>
              <Row gap="small">
                <Icon icon={Flower} color="onBrand" size={28} />
                <AppText variant="name" color="onBrand">
                  {t('appName')}
                </AppText>
              </Row>
              {action}
            </Row>
            {header}
          </Column>
          <View aria-hidden style={styles.curve}>
            <Svg
              width="100%"
              height={CURVE_HEIGHT + 1}
              viewBox="0 0 100 15"
              preserveAspectRatio="none"
            >
              <Path d="M0 0 Q50 26 100 0 V15 H0 Z" fill={colors.page} />
            </Svg>
          </View>
        </View>
        <Column
          style={[styles.frame, frame, styles.body, {paddingBottom: bottomInset + spacing.large}]}
        >
          {children}
        </Column>
      </ScrollView>
    </View>
  );
};

type BrandTitleProps = {title: string; subtitle: string};

export const BrandTitle = ({title, subtitle}: BrandTitleProps) => (
  <View style={styles.title}>
    <AppText role="heading" variant="title" color="onBrand">
      {title}
    </AppText>
    <AppText color="onBrand">{subtitle}</AppText>
  </View>
);

type BrandPanelProps = {children: ReactNode};

/** A darker card on the gradient. */
export const BrandPanel = ({children}: BrandPanelProps) => (
  <Column gap="small" style={styles.panel}>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  brand: {backgroundColor: colors.violet},
  frame: {width: '100%', alignSelf: 'center'},
  header: {paddingTop: spacing.small, paddingBottom: spacing.gutter},
  brandRow: {minHeight: TOUCH_TARGET_SIZE, paddingStart: spacing.tiny},
  title: {flexShrink: 1, paddingHorizontal: spacing.tiny, paddingBottom: spacing.tiny},
  curve: {marginBottom: -1},
  body: {paddingTop: spacing.gutter},
  panel: {padding: spacing.card, borderRadius: radii.field, backgroundColor: colors.brandPanel},
});
