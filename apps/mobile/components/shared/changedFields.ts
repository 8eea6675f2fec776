/** Saving only these keeps what someone else changed in other fields while the editor was open. */
export function getChangedFields<Fields extends object>(
  initial: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const names = Object.keys(edited) as (keyof Fields)[];
  const changedNames = names.filter((name) => JSON.stringify(edited[name]) !== JSON.stringify(initial[name]));
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]])) as Partial<Fields>;
}
