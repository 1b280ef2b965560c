import { isEqual, omit } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { FormSheet } from '@/components/overlays/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import type { StorageConnection } from '@/data/core/entities';
import { getUserMessage } from '@/data/core/errors';
import { SPACING } from '@/design/tokens';
import { connectWebDavServer } from '@/features/storage/connectionActions';
import { hasFailureReason, type StorageFailureReason } from '@/features/storage/StorageError';
import { webDavLoginSchema } from '@/features/storage/webdav/webDavLoginSchema';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import type { WebDavLogin } from '@/platform/storageServices';
import { useStorageContext } from './useStorageAccounts';

type FieldName = keyof WebDavLogin;
type FieldErrors = Partial<Record<FieldName, string>>;

/** These failures are shown beside the address. The others are shown above the Connect button. */
const ADDRESS_FAILURE_REASONS: StorageFailureReason[] = [
  'addressRefused',
  'addressUnreachable',
  'notWebDav',
  'redirected',
  'untrustedCertificate',
];

interface WebDavFormSheetProps {
  /** The connection to sign in to again, or undefined for a new one. */
  connection: StorageConnection | undefined;
  onClose: (connection?: StorageConnection) => void;
}

export function WebDavFormSheet({ connection, onClose }: WebDavFormSheetProps): ReactNode {
  const context = useStorageContext();
  const initialLogin = {
    url: connection?.baseUrl ?? '',
    username: connection?.displayName ?? '',
    password: '',
  };
  const [login, setLogin] = useState<WebDavLogin>(initialLogin);
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const usernameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const controllerRef = useRef<AbortController>(null);

  // Closing the form aborts the sign-in request, so that no connection is stored afterwards.
  useEffect(() => () => controllerRef.current?.abort(), []);

  const submission = useSubmit(async () => {
    // On a small phone the keyboard would hide a field's error.
    Keyboard.dismiss();
    const result = webDavLoginSchema.safeParse(login);
    const issues = result.error?.issues ?? [];
    setFieldErrors(Object.fromEntries(issues.map(({ path, message }) => [path[0], message])));
    if (!result.success) return;

    controllerRef.current = new AbortController();
    const options = { replacedConnectionId: connection?.id, signal: controllerRef.current.signal };
    try {
      onClose(await connectWebDavServer(context, result.data, options));
    } catch (error) {
      if (!hasFailureReason(error, ...ADDRESS_FAILURE_REASONS)) throw error;
      setFieldErrors({ url: getUserMessage(error) });
    }
  });

  function changeField(fieldName: FieldName, text: string): void {
    setLogin((current) => ({ ...current, [fieldName]: text }));
    setFieldErrors((current) => omit(current, [fieldName]));
    submission.clearError();
  }

  function getFieldProps(fieldName: keyof WebDavLogin): Parameters<typeof TextField>[0] {
    return {
      label: t(`storage.webDavForm.${fieldName}`),
      value: login[fieldName],
      errorMessage: fieldErrors[fieldName],
      autoCapitalize: 'none',
      autoCorrect: false,
      onChangeText: (text) => changeField(fieldName, text),
    };
  }

  return (
    <FormSheet
      title={t(connection ? 'storage.webDavForm.reconnectTitle' : 'storage.webDavForm.title')}
      submitLabel={t(submission.isPending ? 'storage.connecting' : 'storage.connect')}
      submission={submission}
      // While the connection is being tested, closing cancels it at once.
      hasChanges={!isEqual(login, initialLogin) && !submission.isPending}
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
          onSubmitEditing={() => submission.submit()}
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
