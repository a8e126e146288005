import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { searchFor } from '@/lib/search';
import type { OneOf } from './choice';
import type { FieldWords } from './field-frame';
import { OpeningField } from './opening-field';
import { ChoiceRow, RowGroup } from './rows';
import { Sheet, type SheetState } from './sheet';
import { BlankState } from './states';
import { SearchBox } from './text-field';

const SEARCH_FROM = 9;

function LongList<Value>({ label, choices, value, onChange }: OneOf<Value>) {
  const [search, setSearch] = useState('');
  const matches = searchFor(search);
  return (
    <>
      <SearchBox label="Search" value={search} onChange={setSearch} />
      <View role="radiogroup" aria-label={label} style={styles.list}>
        <FlashList
          key={search}
          data={choices.filter((choice) => matches(`${choice.label} ${choice.detail ?? ''}`))}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <ChoiceRow
              label={item.label}
              detail={item.detail}
              chosen={item.value === value}
              onPress={() => onChange(item.value)}
            />
          )}
          ListEmptyComponent={
            <BlankState icon="search-off" title="Nothing found" line="Try fewer letters." />
          }
        />
      </View>
    </>
  );
}

/** Chooses one of any number of things, and closes. A long list gets a search. */
export function PickerSheet<Value>({
  open,
  onClose,
  onChange,
  ...list
}: OneOf<Value> & SheetState) {
  const long = list.choices.length >= SEARCH_FROM;
  const choose = (value: Value) => {
    onChange(value);
    onClose();
  };
  return (
    <Sheet open={open} onClose={onClose} title={list.label} tall={long}>
      {long ? (
        <LongList {...list} onChange={choose} />
      ) : (
        <RowGroup>
          {list.choices.map(({ value, label, detail }) => (
            <ChoiceRow
              key={String(value)}
              label={label}
              detail={detail}
              chosen={value === list.value}
              onPress={() => choose(value)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

export function PickerField<Value>({
  choices,
  value,
  onChange,
  ...words
}: OneOf<Value> & FieldWords) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <OpeningField
        {...words}
        icon="expand-more"
        shown={choices.find((choice) => choice.value === value)?.label}
        onOpen={() => setOpen(true)}
      />
      <PickerSheet
        {...{ choices, value, onChange, open }}
        label={words.label}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, marginHorizontal: -space.lg } });
