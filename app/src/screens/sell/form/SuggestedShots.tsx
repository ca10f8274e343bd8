import type { Category, PhotoMark } from '@danchu/domain';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { photoMarkText, useText } from '../../../i18n';
import { sellText } from '../../../i18n/text/sell';
import { space } from '../../../theme';
import { usePhotoMarks } from './usePhotoMarks';
import type { SectionProps } from './values';

const SHOTS: Record<Category, PhotoMark[]> = {
  vintage: ['brand_label', 'care_label', 'flaw'],
  luxury: ['brand_label', 'serial', 'hardware', 'receipt'],
  designer: ['brand_label', 'care_label', 'worn'],
  handmade: ['worn', 'hardware'],
  overseas: ['brand_label', 'care_label', 'receipt'],
};

export function SuggestedShots({ control }: SectionProps) {
  const t = useText(sellText);
  const markName = useText(photoMarkText);
  const marks = usePhotoMarks({ control });
  const category = useWatch({ control, name: 'category' });
  if (!category) return null;

  return (
    <Card inset>
      <View>
        <Text variant="control">{t('suggestedShots')}</Text>
        <Text variant="caption" tone="soft">
          {t('suggestedShotsHint')}
        </Text>
      </View>
      <View style={styles.shots}>
        {SHOTS[category].map((mark) =>
          marks.has(mark) ? (
            <Tag
              key={mark}
              tone="success"
              icon={Check}
              label={t('shotAdded', { shot: markName(mark) })}
            />
          ) : (
            <Tag key={mark} tone="onPhoto" icon={Camera} label={markName(mark)} />
          ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  shots: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
