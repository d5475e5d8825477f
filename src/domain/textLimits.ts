import { isWithinLength } from './text';

/** The maximum length of each text field of `Fields`. */
export type TextLimits<Fields> = Partial<Record<keyof Fields, number>>;

function listOverLimitNames<Fields>(fields: Fields, limits: TextLimits<Fields>): (keyof Fields)[] {
  return (Object.keys(limits) as (keyof Fields)[]).filter(
    (name) => !isWithinLength(String(fields[name]), limits[name] ?? Infinity),
  );
}

export function hasOverLimitField<Fields>(fields: Fields, limits: TextLimits<Fields>): boolean {
  return listOverLimitNames(fields, limits).length > 0;
}

/** Text is never cut to fit: a field that is too long is left out, so its stored value stays. */
export function omitOverLimitFields<Fields>(
  fields: Fields,
  limits: TextLimits<Fields>,
): Partial<Fields> {
  const storableFields: Partial<Fields> = { ...fields };
  listOverLimitNames(fields, limits).forEach((name) => delete storableFields[name]);
  return storableFields;
}
