import type { en } from './locales/en';

type Resources = typeof en;

type WidenStrings<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : WidenStrings<Source[Key]>;
};

/** A namespace with exactly the keys of its English source. */
export type Translation<Namespace extends keyof Resources> = WidenStrings<Resources[Namespace]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}
