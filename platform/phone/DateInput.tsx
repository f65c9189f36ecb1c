import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { toCalendarDate } from '../../domain/dates';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { Tappable } from '../../src/components/Tappable';
import { Text } from '../../src/components/Text';
import type { DateInputProps } from '../../src/services/device';
import { sizes, space } from '../../src/theme';

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  const { t, i18n } = useTranslation();
  const [spun, setSpun] = useState<Date | null>(null);
  const current = value ? parseISO(mode === 'date' ? value : `2000-01-01T${value}`) : null;
  const choose = (date: Date) => onChange(mode === 'date' ? toCalendarDate(date) : lightFormat(date, 'HH:mm'));
  const shown =
    mode === 'date'
      ? current?.toLocaleDateString(i18n.language, { day: 'numeric', month: 'short', year: 'numeric' })
      : value;

  function open() {
    const start = current ?? new Date();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ mode, value: start, onValueChange: (_event, date) => choose(date) });
    else setSpun(start);
  }

  function finish() {
    if (spun) choose(spun);
    setSpun(null);
  }

  return (
    <>
      <Tappable aria-label={`${label}, ${shown ?? t('common.choose')}`} onPress={open} style={styles.value}>
        <Text colour={shown ? 'text' : 'muted'}>{shown ?? t('common.choose')}</Text>
      </Tappable>
      {spun && (
        <Sheet
          title={label}
          onClose={() => setSpun(null)}
          footer={<Button label={t('common.done')} onPress={finish} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            locale={i18n.language}
            value={spun}
            onValueChange={(_event, date) => setSpun(date)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: sizes.touch, justifyContent: 'center', paddingHorizontal: space.md },
});
