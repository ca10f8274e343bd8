import { SEARCH_SORTS, type SearchSort } from '@danchu/domain';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useText } from '../../i18n';
import { tileText } from '../../i18n/text/tiles';
import { colors, size, space } from '../../theme';

interface Props {
  value: SearchSort;
  onChange: (sort: SearchSort) => void;
}

export function SortChoice({ value, onChange }: Props) {
  const t = useText(tileText);
  return (
    <View role="radiogroup" aria-label={t('sort')} style={styles.sorts}>
      {SEARCH_SORTS.map((sort) => {
        const isChosen = sort === value;
        return (
          <Touchable
            key={sort}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(sort)}
            style={styles.sort}
          >
            {isChosen && <Check size={14} strokeWidth={2.6} color={colors.text} />}
            <Text variant="control" tone={isChosen ? 'main' : 'muted'}>
              {t(`sort.${sort}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sorts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, marginBottom: -space.md },
  sort: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minWidth: size.touch,
    minHeight: size.touch,
  },
});
