import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import AwesomeAlert from 'react-native-awesome-alerts';

import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Column} from '../Layout';
import {Overlay} from './Overlay';

/**
 * AwesomeAlert calls the removed BackHandler.removeEventListener on unmount, which crashes a
 * phone. Overlay supplies the modal and its back button, so this subclass renders the alert alone.
 */
class AlertContent extends AwesomeAlert {
  override componentDidMount(): void {}

  override componentWillUnmount(): void {}

  override render(): ReactNode {
    return (this as unknown as {_renderAlert: () => ReactNode})._renderAlert();
  }
}

// A documented prop that the library's types omit. The dialog starts at its full scale.
const NO_SPRING_ANIMATION = {animatedValue: 1};

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

/** Asks before an action that is hard to undo. Open while mounted. */
export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) => {
  const {t} = useTranslation();
  const confirmVariant = isDestructive ? 'danger' : 'primary';

  return (
    <Overlay label={title} onClose={onCancel}>
      <AlertContent
        show
        {...NO_SPRING_ANIMATION}
        closeOnTouchOutside={false}
        overlayStyle={styles.scrim}
        contentContainerStyle={styles.dialog}
        contentStyle={styles.content}
        customView={
          <ScrollView keyboardShouldPersistTaps="handled">
            <Column>
              <AppText role="heading" variant="name" isCentered>
                {title}
              </AppText>
              <AppText color="muted" isCentered>
                {message}
              </AppText>
              {children}
              <Button
                label={confirmLabel}
                variant={confirmVariant}
                isBusy={isBusy}
                onPress={onConfirm}
              />
              <Button label={cancelLabel ?? t('cancel')} variant="neutral" onPress={onCancel} />
            </Column>
          </ScrollView>
        }
      />
    </Overlay>
  );
};

const styles = StyleSheet.create({
  scrim: {width: '100%', height: '100%', backgroundColor: colors.scrim},
  dialog: {width: 400, maxWidth: '92%', maxHeight: '85%', borderRadius: radii.card},
  content: {flexShrink: 1, alignItems: 'stretch', padding: spacing.small},
});
