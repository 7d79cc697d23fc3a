import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../Button';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {InputBox, type InputBoxProps} from './InputBox';

export type TextFieldProps = FieldProps<string> & Omit<InputBoxProps, 'value'>;

export const TextField = ({label, hint, error, value, onChange, ...inputProps}: TextFieldProps) => (
  <FieldFrame label={label} hint={hint} error={error}>
    <InputBox
      aria-label={label}
      {...inputProps}
      value={value ?? ''}
      isInvalid={Boolean(error)}
      onChangeText={onChange}
    />
  </FieldFrame>
);

export const EmailField = (props: TextFieldProps) => (
  <TextField
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export const PasswordField = (props: TextFieldProps) => {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          icon={isVisible ? EyeOff : Eye}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
};
