import { getTranslator, i18n, NAMESPACES } from './i18n';

/** Looks up `errors.<code>` in every namespace, so each feature translates its own codes. */
export function translateErrorCode(
  code: string,
  params: Record<string, unknown> = {},
  fallbackCode: 'unknown' | 'invalid' = 'unknown',
): string {
  return i18n.t(`errors.${code}`, {
    ns: NAMESPACES,
    replace: params,
    defaultValue: getTranslator('errors')(`errors.${fallbackCode}`),
  });
}
