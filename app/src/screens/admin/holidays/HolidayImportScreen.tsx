import { holidayAdminActions, type HolidayImport } from '@danchu/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { call, useOnline } from '../../../api';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { LeaveGuard } from '../../../components/forms/LeaveGuard';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { StatusMessage } from '../../../components/StatusMessage';
import { Tag } from '../../../components/Tag';
import { showToast } from '../../../components/toast';
import { useText } from '../../../i18n';
import { adminText } from '../../../i18n/text/admin';
import { adminHolidayText } from '../../../i18n/text/adminHolidays';
import { useGo } from '../../../shell/go';
import { HolidayRow } from './HolidayRow';

const countOf = (
  { holidays }: HolidayImport,
  change: HolidayImport['holidays'][number]['change'],
) => holidays.filter((holiday) => holiday.change === change).length;

export function HolidayImportScreen() {
  const t = useText(adminHolidayText);
  const go = useGo();
  const isOnline = useOnline();
  const [seen, setSeen] = useState<HolidayImport & { text: string }>();

  const form = useSchemaForm({
    schema: holidayAdminActions.importHolidays.input,
    defaultValues: { text: '' },
    // Only the very text that was previewed is imported.
    async onSubmit({ text }) {
      if (text !== seen?.text)
        return setSeen({ text, ...(await call('admin', 'previewHolidays', { text })) });
      await call('admin', 'importHolidays', { text });
      showToast(t('imported'));
      go.backTo('AdminHolidays');
    },
  });
  const preview =
    useWatch({ control: form.control, name: 'text' }) === seen?.text ? seen : undefined;
  const count = preview && preview.holidays.length - countOf(preview, 'none');
  const importLabel = count ? t('import', { count }) : t('nothingNew');

  const footer = (
    <>
      <ErrorMessage error={form.error} />
      <Button
        label={preview ? importLabel : t('preview')}
        busy={form.isSubmitting}
        disabled={!isOnline || count === 0}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={useText(adminText)('addHolidays')} width="form" footer={footer}>
      <TextField
        control={form.control}
        name="text"
        label={t('table')}
        hint={t('tableHint')}
        placeholder={t('example')}
        multiline
        numberOfLines={8}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {preview && <Preview preview={preview} />}
      <LeaveGuard form={{ ...form, isDirty: form.isDirty || Boolean(count) }} />
    </Screen>
  );
}

const TONES = { added: 'success', renamed: 'amber', none: 'neutral' } as const;

function Preview({ preview }: { preview: HolidayImport }) {
  const t = useText(adminHolidayText);
  const { holidays, skippedLines } = preview;
  const counts = {
    added: countOf(preview, 'added'),
    renamed: countOf(preview, 'renamed'),
    none: countOf(preview, 'none'),
  };

  return (
    <Section title={t('preview')} caption={t('summary', counts)}>
      {skippedLines.length > 0 && (
        <StatusMessage
          message={t('skipped', { count: skippedLines.length, lines: skippedLines.join(', ') })}
        />
      )}
      <Card rows>
        {holidays.map(({ change, ...holiday }) => (
          <HolidayRow
            key={holiday.day}
            holiday={holiday}
            trailing={
              <View>
                <Tag label={t(`change.${change}`)} tone={TONES[change]} />
              </View>
            }
          />
        ))}
      </Card>
    </Section>
  );
}
