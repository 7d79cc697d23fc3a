import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {createContext, type ReactNode, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useReasonText} from '../../hooks/useReasonText';
import {useRequiredContext} from '../../hooks/useRequiredContext';
import {colors} from '../../theme/colors';
import {contentWidths, radii, spacing} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Layout';

const SUCCESS_DURATION_MS = 3500;
const ERROR_DURATION_MS = 8000;
const TAB_BAR_CLEARANCE = 84;

type Toaster = {
  showSuccess: (message: string) => void;
  /** Takes a reason code or a thrown error, and shows its translation. */
  showError: (reasonOrError: unknown) => void;
};

const ToastContext = createContext<Toaster | null>(null);

export const useToast = (): Toaster => useRequiredContext(ToastContext, 'ToastContext');

type ToastHostProps = {children: ReactNode};

export const ToastHost = ({children}: ToastHostProps) => {
  const insets = useSafeAreaInsets();
  const getReasonText = useReasonText();
  const [toast, setToast] = useState<{message: string; isError: boolean} | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    const timer =
      toast &&
      setTimeout(() => setToast(null), toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [toast]);

  const toaster = useMemo<Toaster>(
    () => ({
      showSuccess: message => setToast({message, isError: false}),
      showError: error => setToast({message: getReasonText(error), isError: true}),
    }),
    [getReasonText],
  );

  return (
    <ToastContext value={toaster}>
      {children}
      <View role="status" style={[styles.region, {bottom: insets.bottom + TAB_BAR_CLEARANCE}]}>
        {toast && (
          <Row gap="small" style={[styles.toast, toast.isError && styles.error]}>
            <Icon icon={toast.isError ? TriangleAlert : CircleCheck} color="onBrand" />
            <AppText variant="strong" color="onBrand">
              {toast.message}
            </AppText>
          </Row>
        )}
      </View>
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: contentWidths.form,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gutter,
    borderRadius: radii.field,
    backgroundColor: colors.ink,
  },
  error: {backgroundColor: colors.red},
});
