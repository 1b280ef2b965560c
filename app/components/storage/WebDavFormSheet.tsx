import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { StorageConnection } from '../../data/core/storageConnection';
import { SPACING } from '../../design/tokens';
import { t } from '../../i18n';
import type { WebDavLogin } from '../../platform/storageServices';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FooterBar } from '../FooterBar';
import { Notice } from '../Notice';
import { Sheet } from '../overlays/Sheet';
import { useDialogs } from '../overlays/useDialogs';
import { SwitchRow } from '../SwitchRow';
import { TextField } from '../TextField';
import { useWebDavForm } from './useWebDavForm';

interface WebDavFormSheetProps {
  /** The connection to sign in to again, or undefined for a new one. */
  connection: StorageConnection | undefined;
  onClose: (connection?: StorageConnection) => void;
}

export function WebDavFormSheet({ connection, onClose }: WebDavFormSheetProps): ReactNode {
  const { confirmDiscard } = useDialogs();
  const form = useWebDavForm(connection, onClose);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const usernameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

  async function dismiss(): Promise<void> {
    // While a test runs, closing cancels it at once.
    if (!form.hasChanges || form.isPending || (await confirmDiscard())) onClose();
  }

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
    <Sheet
      title={t(connection ? 'storage.webDavForm.reconnectTitle' : 'storage.webDavForm.title')}
      dismissesOnOutsideTap={!form.hasChanges}
      onDismiss={dismiss}
      footer={
        <>
          {form.errorMessage !== null && (
            <Notice tone="error" message={form.errorMessage} style={styles.notice} />
          )}
          <FooterBar>
            <Button
              label={t(form.isPending ? 'storage.connecting' : 'storage.connect')}
              isPending={form.isPending}
              onPress={() => form.submit()}
              style={styles.connectButton}
            />
          </FooterBar>
        </>
      }
    >
      <View style={styles.form}>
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
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  password: { gap: SPACING.xs },
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  connectButton: { flexGrow: 1, minWidth: 120 },
});
