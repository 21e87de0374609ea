import type * as english from './en'

export type Resources = typeof english

/** Chinese has one plural form, so it omits the `_one` keys. */
type TranslatedStrings<Strings> = {
  [Key in keyof Strings as Key extends `${string}_one` ? never : Key]: Strings[Key] extends string
    ? string
    : TranslatedStrings<Strings[Key]>
}

/** The keys that the Chinese file of `Namespace` must define. */
export type Translation<Namespace extends keyof Resources> = TranslatedStrings<Resources[Namespace]>
