import type {LucideIcon} from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconDisc} from './Icon';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Centres it in the available space, without a card. */
  isFilling?: boolean;
  children?: ReactNode;
};

export const EmptyState = ({icon, title, message, isFilling, children}: EmptyStateProps) => (
  <Card style={[styles.card, isFilling && styles.filling]}>
    <IconDisc icon={icon} tone="violet" size={64} />
    <AppText variant="name" isCentered>
      {title}
    </AppText>
    <AppText color="muted" isCentered>
      {message}
    </AppText>
    {children}
  </Card>
);

/** The empty state of a search or filter. */
export const NoMatches = () => {
  const {t} = useTranslation();
  return <EmptyState icon={Search} title={t('noMatches')} message={t('noMatchesHint')} />;
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingVertical: spacing.large},
  filling: {flex: 1, justifyContent: 'center', backgroundColor: colors.transparent},
});
