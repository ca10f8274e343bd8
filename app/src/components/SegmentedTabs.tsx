import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n';
import { colors, size, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number | string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({ tabs, value, onChange }: Props<Value>) {
  const format = useFormat();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text
              variant={tabs.length > 3 ? 'control' : 'strong'}
              tone={selected ? 'main' : 'muted'}
              center
            >
              {tab.label}
            </Text>
            {tab.count !== undefined && (
              <Text variant="captionStrong" tone={selected ? 'amber' : 'muted'}>
                {typeof tab.count === 'number' ? format.count(tab.count) : tab.count}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: size.touch + space.xs,
    marginBottom: -1,
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text },
});
