import type { Property } from './model';

/** Works a figure out once for each version of a property. A change makes a new object. */
export function perProperty<T extends NonNullable<unknown>>(
  derive: (property: Property) => T,
): (property: Property) => T {
  const known = new WeakMap<Property, T>();
  return (property) => {
    let value = known.get(property);
    if (value === undefined) known.set(property, (value = derive(property)));
    return value;
  };
}
