/** A copy that leaves out what is unknown, as JSON would. */
export function withoutUndefined<Fields extends object>(fields: Fields): Fields {
  const copy = {} as Fields;
  for (const key in fields) if (fields[key] !== undefined) copy[key] = fields[key];
  return copy;
}
