import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, type ScrollViewProps, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../../theme/colors';
import {contentWidths, spacing, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {AppText} from '../AppText';
import {IconButton} from '../Button';
import {Column, Row} from '../Layout';

const CONTENT_HEADING_HEIGHT = 56;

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
                <AppText role="heading" variant="title" style={hasBackButton && styles.title}>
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

type ScrollAreaProps = Pick<ScrollViewProps, 'onScroll' | 'children'>;

export const ScrollArea = ({onScroll, children}: ScrollAreaProps) => (
  <ScrollView
    onScroll={onScroll}
    scrollEventThrottle={100}
    keyboardShouldPersistTaps="handled"
    showsVerticalScrollIndicator={false}
    tabIndex={0}
    contentContainerStyle={styles.scrollContent}
  >
    {children}
  </ScrollView>
);

type ScrollScreenProps = ScreenProps & {
  /** Replaces `action` once the heading at the top of the content has scrolled out of view. */
  scrolledTitle?: string;
};

export const ScrollScreen = ({scrolledTitle, children, ...screenProps}: ScrollScreenProps) => {
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll: ScrollViewProps['onScroll'] = ({nativeEvent}) =>
    setIsScrolled(nativeEvent.contentOffset.y > CONTENT_HEADING_HEIGHT);
  const scrolledProps = isScrolled ? {title: scrolledTitle, action: null} : {};

  return (
    <Screen {...screenProps} {...scrolledProps}>
      <ScrollArea onScroll={scrolledTitle ? handleScroll : undefined}>{children}</ScrollArea>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  content: {width: '100%', alignSelf: 'center'},
  // A long title wraps before it pushes the action below itself.
  title: {flexGrow: 1, flexBasis: 180},
  titleRow: {minHeight: TOUCH_TARGET_SIZE},
  scrollContent: {gap: spacing.gutter, paddingBottom: spacing.large},
});
