/** The keys of an English message table, without the singular forms that Chinese lacks. */
export type Translation<Messages> = {
  [Key in keyof Messages as Exclude<Key, `${string}_one`>]: Messages[Key] extends string
    ? string
    : Translation<Messages[Key]>;
};
