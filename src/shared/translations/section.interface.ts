import type { en } from './en';

type English = typeof en;

/** Each language's CLDR plural categories. */
interface PluralCategories {
  de: 'one' | 'other';
  pl: 'one' | 'few' | 'many' | 'other';
  ro: 'one' | 'few' | 'other';
}

/** The keys of `Source`, with each plural key once per `Category`. */
type Translated<Source, Category extends string> = {
  [
    Key in keyof Source as Key extends `${infer Stem}_${'one' | 'other'}`
      ? `${Stem}_${Category}`
      : Key
  ]: Source[Key] extends string ? string : Translated<Source[Key], Category>;
};

export type Section<
  Language extends keyof PluralCategories,
  Name extends keyof English,
> = Translated<English[Name], PluralCategories[Language]>;

export type Translation<Language extends keyof PluralCategories> = {
  [Name in keyof English]: Section<Language, Name>;
};
