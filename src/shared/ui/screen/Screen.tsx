import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../../theme/colors';
import {contentWidths, spacing, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {AppText} from '../AppText';
import {IconButton} from '../Button';
import {Column, Row} from '../Layout';

export type ScreenProps = {
  title?: string;
  /** Shown beside the title. */
  action?: ReactNode;
  width?: keyof typeof contentWidths | 'full';
  children: ReactNode;
};

/** The frame of a screen: safe areas, gutters, title, and a back button outside the tabs. */
export const Screen = ({title, action, width = 'page', children}: ScreenProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isInTabs = navigation.getState()?.type === 'tab';
  const hasBackButton = !isInTabs && navigation.canGoBack();

  const safeArea = {
    paddingTop: insets.top + spacing.small,
    paddingBottom: isInTabs ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right) + spacing.gutter,
  };

  return (
    <View style={[styles.page, safeArea]}>
      <Column
        isFilling
        style={[styles.content, width !== 'full' && {maxWidth: contentWidths[width]}]}
      >
        {(title !== undefined || hasBackButton || Boolean(action)) && (
          <Row gap="none">
            {hasBackButton && (
              <IconButton
                label={t('back')}
                icon={ArrowLeft}
                isDirectional
                onPress={navigation.goBack}
              />
            )}
            <Row gap="small" isFilling isWrapping isSpread style={styles.titleRow}>
              {title ? (
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
              ) : (
                <View />
              )}
              {action}
            </Row>
          </Row>
        )}
        {children}
      </Column>
    </View>
  );
};

type ScrollAreaProps = {children: ReactNode};

export const ScrollArea = ({children}: ScrollAreaProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    showsVerticalScrollIndicator={false}
    tabIndex={0}
    contentContainerStyle={styles.scrollContent}
  >
    {children}
  </ScrollView>
);

export const ScrollScreen = ({children, ...screenProps}: ScreenProps) => (
  <Screen {...screenProps}>
    <ScrollArea>{children}</ScrollArea>
  </Screen>
);

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  content: {width: '100%', alignSelf: 'center'},
  titleRow: {minHeight: TOUCH_TARGET_SIZE},
  scrollContent: {gap: spacing.gutter, paddingBottom: spacing.large},
});
