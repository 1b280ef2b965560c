import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { StorageConnection } from '@/data/core/storageConnection';
import { SPACING } from '@/design/tokens';
import { t } from '@/i18n';
import type { WebDavLogin } from '@/platform/storageServices';
import { AppText } from '@/components/ui/AppText';
import { FormSheet } from '@/components/overlays/FormSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useWebDavForm } from './useWebDavForm';

interface WebDavFormSheetProps {
  /** The connection to sign in to again, or undefined for a new one. */
  connection: StorageConnection | undefined;
  onClose: (connection?: StorageConnection) => void;
}

export function WebDavFormSheet({ connection, onClose }: WebDavFormSheetProps): ReactNode {
  const form = useWebDavForm(connection, onClose);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const usernameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

  function getFieldProps(fieldName: keyof WebDavLogin): Parameters<typeof TextField>[0] {
    return {
      label: t(`storage.webDavForm.${fieldName}`),
      value: form.login[fieldName],
      errorMessage: form.fieldErrors[fieldName],
      autoCapitalize: 'none',
      autoCorrect: false,
      onChangeText: (text) => form.changeField(fieldName, text),
    };
  }

  return (
    <FormSheet
      title={t(connection ? 'storage.webDavForm.reconnectTitle' : 'storage.webDavForm.title')}
      submitLabel={t(form.isPending ? 'storage.connecting' : 'storage.connect')}
      submission={form}
      // While the connection is being tested, closing cancels it at once.
      hasChanges={form.hasChanges && !form.isPending}
      onClose={onClose}
    >
      <TextField
        {...getFieldProps('url')}
        placeholder={t('storage.webDavForm.urlExample')}
        autoFocus={!connection}
        inputMode="url"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => usernameRef.current?.focus()}
      />
      <TextField
        {...getFieldProps('username')}
        ref={usernameRef}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <View style={styles.password}>
        <TextField
          {...getFieldProps('password')}
          ref={passwordRef}
          autoFocus={Boolean(connection)}
          autoComplete="current-password"
          secureTextEntry={!isPasswordVisible}
          returnKeyType="go"
          onSubmitEditing={() => form.submit()}
        />
        <SwitchRow
          label={t('storage.webDavForm.showPassword')}
          value={isPasswordVisible}
          onChange={setIsPasswordVisible}
        />
        <AppText variant="caption" color="textSecondary">
          {t('storage.webDavForm.privacy')}
        </AppText>
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ password: { gap: SPACING.xs } });
