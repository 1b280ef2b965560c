import { isEqual, omit } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { getUserMessage } from '@/data/core/errors';
import type { StorageConnection } from '@/data/core/storageConnection';
import { connectWebDavServer } from '@/features/storage/connectionActions';
import { hasFailureReason, type StorageFailureReason } from '@/features/storage/StorageError';
import { webDavLoginSchema } from '@/features/storage/webdav/webDavLoginSchema';
import { useSubmit, type Submission } from '@/hooks/useSubmit';
import type { WebDavLogin } from '@/platform/storageServices';
import { useStorageContext } from './useStorageContext';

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
      onConnected(await connectWebDavServer(context, result.data, options));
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

  return {
    ...submission,
    login,
    fieldErrors,
    hasChanges: !isEqual(login, initialLogin),
    changeField,
  };
}
