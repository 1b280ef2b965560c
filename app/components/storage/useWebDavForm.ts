import { isEqual, omit } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { StorageConnection } from '../../data/core/storageConnection';
import { connectWebDavServer } from '../../features/storage/connectionActions';
import { StorageError, type StorageFailureReason } from '../../features/storage/StorageError';
import { webDavLoginSchema } from '../../features/storage/webdav/webDavLoginSchema';
import { useSubmit, type Submission } from '../../hooks/useSubmit';
import type { WebDavLogin } from '../../platform/storageServices';
import { useStorageContext } from './useStorageContext';

type FieldName = keyof WebDavLogin;
type FieldErrors = Partial<Record<FieldName, string>>;

/** The failures that are shown beside a field. The others are shown above the Connect button. */
const FIELD_BY_REASON: Partial<Record<StorageFailureReason, FieldName>> = {
  addressRefused: 'url',
  addressUnreachable: 'url',
  notWebDav: 'url',
  redirected: 'url',
  untrustedCertificate: 'url',
  wrongPassword: 'password',
};

interface WebDavForm extends Submission<[]> {
  login: WebDavLogin;
  fieldErrors: FieldErrors;
  hasChanges: boolean;
  changeField: (fieldName: FieldName, text: string) => void;
}

export function useWebDavForm(
  connection: StorageConnection | undefined,
  onConnected: (connection: StorageConnection) => void,
): WebDavForm {
  const context = useStorageContext();
  const initialLogin = {
    url: connection?.baseUrl ?? '',
    username: connection?.displayName ?? '',
    password: '',
  };
  const [login, setLogin] = useState<WebDavLogin>(initialLogin);
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const controllerRef = useRef<AbortController>(null);

  // Closing the form cancels the test, so that nothing is connected afterwards.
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
      onConnected(await connectWebDavServer(context, result.data, options));
    } catch (error) {
      const fieldName = error instanceof StorageError && FIELD_BY_REASON[error.reason];
      if (!fieldName) throw error;
      setFieldErrors({ [fieldName]: error.userMessage });
    }
  });

  function changeField(fieldName: FieldName, text: string): void {
    setLogin((current) => ({ ...current, [fieldName]: text }));
    setFieldErrors((current) => omit(current, [fieldName]));
    submission.clearError();
  }

  return {
    ...submission,
    login,
    fieldErrors,
    hasChanges: !isEqual(login, initialLogin),
    changeField,
  };
}
