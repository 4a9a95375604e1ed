import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

const i18n = createInstance();
// React never reads text as markup, so i18next must not escape it.
void i18n
  .use(initReactI18next)
  .init({ lng: 'en', resources: {}, initAsync: false, interpolation: { escapeValue: false } });

type PluralBase<Key> = Key extends `${infer Base}_other` ? Base : never;
type KeyOf<Strings> = (keyof Strings & string) | PluralBase<keyof Strings>;

type Translate<Strings> = (key: KeyOf<Strings>, values?: Record<string, string | number>) => string;

/** Registers a feature's words, which load with its code. `useText` is for components and `text` for the rest. */
export function defineText<Strings extends Record<string, string>>(
  namespace: string,
  english: Strings,
): { useText: () => Translate<Strings>; text: Translate<Strings> } {
  i18n.addResourceBundle('en', namespace, english);
  return {
    useText: () => useTranslation(namespace).t as Translate<Strings>,
    text: i18n.getFixedT(null, namespace) as Translate<Strings>,
  };
}
