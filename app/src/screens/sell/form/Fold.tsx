import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { get, useFormState, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { space } from '../../../theme';
import type { ListingValues, SectionProps } from './values';

interface Props extends SectionProps {
  icon: LucideIcon;
  title: string;
  caption: string;
  fields: Path<ListingValues>[];
  children: ReactNode;
}

/** Optional fields, put away until wanted. It opens by itself for a value or an error. */
export function Fold({ control, fields, children, ...row }: Props) {
  const { errors, defaultValues } = useFormState({ control });
  const [open, setOpen] = useState(() => fields.some((name) => get(defaultValues, name)));
  if (!open && fields.some((name) => get(errors, name))) setOpen(true);

  return (
    <View>
      <ListRow {...row} expanded={open} onPress={() => setOpen(!open)} />
      {open && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, paddingTop: space.xs, paddingBottom: space.gutter },
});
