import { ERAS, MAX_STORY_LENGTH, MEASUREMENTS } from '@danchu/domain';
import Quote from 'lucide-react-native/icons/quote';
import Ruler from 'lucide-react-native/icons/ruler';
import Store from 'lucide-react-native/icons/store';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { Section } from '../../../components/Section';
import { eraText, measurementText, useText } from '../../../i18n';
import { sellText } from '../../../i18n/text/sell';
import { space } from '../../../theme';
import { Fold } from './Fold';
import type { SectionProps } from './values';

export function MoreSection({ control }: SectionProps) {
  const t = useText(sellText);
  return (
    <Section title={t('more')} caption={t('moreCaption')}>
      <Card rows>
        <Measurements control={control} />
        <Divider />
        <Origin control={control} />
        <Divider />
        <Story control={control} />
      </Card>
    </Section>
  );
}

function Measurements({ control }: SectionProps) {
  const t = useText(sellText);
  const measurementName = useText(measurementText);
  const fields = MEASUREMENTS.map((part) => ({
    name: `evidence.measurements.${part}` as const,
    label: measurementName(part),
  }));
  return (
    <Fold
      control={control}
      icon={Ruler}
      title={t('measurements')}
      caption={t('measurementsCaption')}
      fields={fields.map(({ name }) => name)}
    >
      <View style={styles.grid}>
        {fields.map((field) => (
          <TextField
            key={field.name}
            control={control}
            {...field}
            suffix="cm"
            inputMode="decimal"
            style={styles.measurement}
          />
        ))}
      </View>
    </Fold>
  );
}

function Origin({ control }: SectionProps) {
  const t = useText(sellText);
  const isOverseas = useWatch({ control, name: 'category' }) === 'overseas';
  const { errors } = useFormState({ control });
  return (
    <Fold
      control={control}
      icon={Store}
      title={t('origin')}
      caption={t('originCaption')}
      fields={[
        'evidence.boughtFrom',
        'evidence.boughtYear',
        'evidence.era',
        'evidence.purchaseCountry',
        'evidence.soldOutInShops',
      ]}
    >
      <TextField
        control={control}
        name="evidence.boughtFrom"
        label={t('boughtFrom')}
        placeholder={t('boughtFromExample')}
      />
      <TextField
        control={control}
        name="evidence.boughtYear"
        label={t('boughtYear')}
        placeholder={t('boughtYearExample')}
        inputMode="numeric"
      />
      <ChoiceField
        control={control}
        name="evidence.era"
        label={t('era')}
        options={ERAS}
        labelOf={useText(eraText)}
        optional
      />
      {(isOverseas || errors.evidence?.purchaseCountry) && (
        <>
          <TextField
            control={control}
            name="evidence.purchaseCountry"
            label={t('purchaseCountry')}
          />
          <SwitchField
            control={control}
            name="evidence.soldOutInShops"
            label={t('soldOutInShops')}
          />
        </>
      )}
    </Fold>
  );
}

function Story({ control }: SectionProps) {
  const t = useText(sellText);
  return (
    <Fold
      control={control}
      icon={Quote}
      title={t('story')}
      caption={t('storyCaption')}
      fields={['story']}
    >
      <TextField
        control={control}
        name="story"
        label={t('storyLine')}
        placeholder={t('storyExample')}
        hint={t('storyHint')}
        countTo={MAX_STORY_LENGTH}
      />
    </Fold>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.md },
  measurement: { flexBasis: 116, flexGrow: 1 },
});
