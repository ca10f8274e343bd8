import { parseWithDates } from '@danchu/domain';
import { useCallback, useMemo } from 'react';
import * as v from 'valibot';
import { useDevice, writeEntry } from './storage';

export interface Kept<T> {
  name: string;
  schema: v.GenericSchema<unknown, T>;
}

/** Declares something that the device keeps for its account until sign-out. */
export const keptOnDevice = <T>(name: string, schema: v.GenericSchema<unknown, T>): Kept<T> => ({
  name: `kept/${name}`,
  schema,
});

function parse<T>(schema: Kept<T>['schema'], text: string | undefined): T | null {
  try {
    return text === undefined ? null : v.parse(schema, parseWithDates(text));
  } catch {
    return null;
  }
}

/** The value is there on the first render. It is null if missing or corrupt; null also removes it. */
export function useKept<T>({ name, schema }: Kept<T>): [T | null, (value: T | null) => void] {
  const owner = useDevice((device) => device.owner);
  const text = useDevice((device) => device.entries[name]);
  const keep = useCallback(
    (value: T | null) => writeEntry(owner, name, value === null ? null : JSON.stringify(value)),
    [owner, name],
  );
  return [useMemo(() => parse(schema, text), [schema, text]), keep];
}
