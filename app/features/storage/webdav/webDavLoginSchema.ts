import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { t } from '@/i18n';
import type { WebDavLogin } from '@/platform/storageServices';
import { splitUrlPath } from './urlPaths';

// About the longest URL that web servers accept by default.
const MAX_URL_LENGTH = 2000;
// Keeps the Basic token within the secret store's limit of about 2 KB.
const MAX_CREDENTIAL_LENGTH = 250;

// Also matches the typing errors `https//host`, `https:/host` and `https: // host`.
const SCHEME_PATTERN = /^([a-z]+)\s*(?::\s*\/+|\/\/+)\s*/i;
const SECURE_SCHEMES = ['https', 'davs', 'webdavs'];
const HOST_PATTERN = /^([\w-]+(\.[\w-]+)*\.?|\[[\da-f:.]+\])(:\d+)?$/i;
// Pasted text can carry zero-width and direction marks.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;

type UrlErrorKey = 'urlRequired' | 'urlInvalid' | 'urlNotHttps' | 'urlHasLogin';

/** Turns an address as people type it into an HTTPS URL that ends with a slash. */
function normalizeUrl(typedUrl: string): { url: string } | { errorKey: UrlErrorKey } {
  const text = typedUrl.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  if (!text) return { errorKey: 'urlRequired' };
  if (text.length > MAX_URL_LENGTH) return { errorKey: 'urlInvalid' };

  const [schemePrefix = '', scheme = 'https'] = SCHEME_PATTERN.exec(text) ?? [];
  if (!SECURE_SCHEMES.includes(scheme.toLowerCase())) return { errorKey: 'urlNotHttps' };

  // A `#` stays in the path, where it is part of a directory name such as "Case #12".
  const [address = ''] = text.slice(schemePrefix.length).split('?');
  const [typedHost = '', ...typedSegments] = address.split('/');
  if (typedHost.includes('@')) return { errorKey: 'urlHasLogin' };

  const host = typedHost.replace(/\s*([.:])\s*/g, '$1').trim();
  const segments = splitUrlPath(typedSegments.map((segment) => segment.trim()).join('/'));
  const [, url] = attempt(() => {
    const path = segments.map((segment) => `${encodeURIComponent(segment)}/`).join('');
    return new URL(`https://${host}/${path}`).href;
  });
  return url && HOST_PATTERN.test(host) ? { url } : { errorKey: 'urlInvalid' };
}

const tooLongMessage = t('common.errors.nameTooLong', { maxLength: MAX_CREDENTIAL_LENGTH });

/** The rules of the WebDAV form. Each issue's message is for the user. */
export const webDavLoginSchema: z.ZodType<WebDavLogin, WebDavLogin> = z.object({
  url: z.string().transform((typedUrl, context) => {
    const result = normalizeUrl(typedUrl);
    if ('url' in result) return result.url;
    context.addIssue(t(`storage.webDavForm.errors.${result.errorKey}`));
    return z.NEVER;
  }),
  username: z
    .string()
    .trim()
    .min(1, t('storage.webDavForm.errors.usernameRequired'))
    .max(MAX_CREDENTIAL_LENGTH, tooLongMessage)
    // Basic authentication ends the username at the first colon.
    .regex(/^[^:]*$/, t('storage.webDavForm.errors.usernameHasColon')),
  password: z
    .string()
    .min(1, t('storage.webDavForm.errors.passwordRequired'))
    .max(MAX_CREDENTIAL_LENGTH, tooLongMessage),
});
