import type * as english from "./en";

type Resources = typeof english;
type WidenStrings<Value> = Value extends string
  ? string
  : { [Key in keyof Value]: WidenStrings<Value[Key]> };

/** The keys of an English namespace, each with any text. */
export type Translation<Namespace extends keyof Resources> = WidenStrings<Resources[Namespace]>;

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: Resources;
  }
}
