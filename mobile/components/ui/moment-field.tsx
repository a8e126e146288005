import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SchemeContext, usePalette } from '@/hooks/use-palette';
import { showDate, showTimeOfDay } from '@/lib/display';
import { Button } from './button';
import type { MomentOptions } from './field-frame';
import { OpeningField } from './opening-field';
import { Sheet } from './sheet';

// The pickers run in UTC, where no clock change can move or skip what was picked.
const MODES = {
  date: {
    icon: 'event',
    show: showDate,
    read: (text: string) => new Date(text ? `${text}T12:00:00Z` : Date.now()),
    write: (date: Date) => date.toISOString().slice(0, 10),
  },
  time: {
    icon: 'schedule',
    show: showTimeOfDay,
    read: (text: string) => new Date(`2000-01-01T${text || '12:00'}:00Z`),
    write: (date: Date) => date.toISOString().slice(11, 16),
  },
} as const;

/** The system's picker: a dialog on Android, and in a sheet on iOS. */
export function MomentField({ mode, value, onChange, ...words }: MomentOptions) {
  const scheme = use(SchemeContext);
  const { brand } = usePalette();
  const [draft, setDraft] = useState<Date>();
  const { icon, show, read, write } = MODES[mode];

  const open = () => {
    if (Platform.OS === 'ios') return setDraft(read(value));
    DateTimePickerAndroid.open({
      mode,
      value: read(value),
      timeZoneName: 'UTC',
      onValueChange: (_, date) => onChange(write(date)),
    });
  };
  const finish = (picked: Date) => {
    onChange(write(picked));
    setDraft(undefined);
  };

  return (
    <>
      <OpeningField {...words} icon={icon} shown={value ? show(value) : undefined} onOpen={open} />
      {draft && (
        <Sheet open title={words.label} onClose={() => setDraft(undefined)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            timeZoneName="UTC"
            themeVariant={scheme}
            accentColor={brand}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.picker}
          />
          <Button label="Done" onPress={() => finish(draft)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
