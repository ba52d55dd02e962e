import type { Locale } from 'date-fns';
import type { en } from './en';

interface Plural {
  one: string;
  other: string;
}

/** The same keys as the English, with any words. A missing key is a type error. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

export interface LanguagePack {
  messages: Translation<typeof en>;
  dates: Locale;
}

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | Plural ? Key : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

type At<Tree, Path> = Path extends `${infer Head}.${infer Rest}`
  ? At<Tree[Head & keyof Tree], Rest>
  : Tree[Path & keyof Tree];

type Placeholders<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;
type Names<Message> = Message extends Plural
  ? 'count' | Placeholders<Message['other']>
  : Placeholders<Message>;
type Values<Name extends string> = [Name] extends [never] ? [] : [values: Record<Name, string | number>];

export type MessageKey = Paths<typeof en>;

/** Takes only keys that exist, and demands a value for each `%{placeholder}` in the English. */
export type Translate = <Key extends MessageKey>(
  key: Key,
  ...values: Values<Names<At<typeof en, Key>>>
) => string;
