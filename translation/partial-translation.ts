/** A resource whose missing keys fall back to English. */
export type PartialTranslation<Resource> = {
  [Key in keyof Resource]?: Resource[Key] extends string
    ? string
    : PartialTranslation<Resource[Key]>;
};
