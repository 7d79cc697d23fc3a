import {type ReactNode, useEffect} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';

import {setMailLanguage} from '../features/api/authApi';
import {useDirection, useLanguage} from '../shared/hooks/useLanguage';
import {useServices} from '../shared/ports/services';
import {colors} from '../shared/theme/colors';
import {ToastHost} from '../shared/ui/overlay/Toast';

type AppFrameProps = {children: ReactNode};

/** Applies the language's direction, and keeps every screen and toast above the keyboard. */
export const AppFrame = ({children}: AppFrameProps) => {
  const {backend, layoutDirection} = useServices();
  const language = useLanguage();
  const direction = useDirection();

  useEffect(() => {
    layoutDirection.applyDirection(direction, language);
    setMailLanguage(backend, language);
  }, [backend, direction, language, layoutDirection]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <layoutDirection.DirectionView direction={direction}>
        <ToastHost>{children}</ToastHost>
      </layoutDirection.DirectionView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({frame: {flex: 1, backgroundColor: colors.page}});
