import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';

import { normalizeSearchText } from '@/lib/text';
import { haptics } from '@/theme';

import { Divider } from './Divider';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { RadioMark } from './SelectionMarks';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

// A fixed height keeps the sheet still while a search narrows the list.
const SEARCH_LIST_HEIGHT_RATIO = 0.6;
const INITIAL_ROW_COUNT = 16;

interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
}

interface OptionListProps<Value> {
  options: readonly SheetOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  /** Adds a search field with this label. */
  searchLabel?: string;
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  visible: boolean;
  onClose: () => void;
  title: string;
}

function OptionList<Value>({ options, value, onSelect, searchLabel }: OptionListProps<Value>) {
  const { t } = useTranslation('common');
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query);
  const matches = options.filter(({ label, description = '' }) =>
    normalizeSearchText(`${label} ${description}`).includes(searchText),
  );
  return (
    <>
      {searchLabel && (
        <TextField
          hideLabel
          label={searchLabel}
          icon={Search}
          surface="inset"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        style={searchLabel ? { height: height * SEARCH_LIST_HEIGHT_RATIO } : undefined}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="muted" className="py-8 text-center">
            {t('field.noMatches', { query })}
          </Text>
        }
        renderItem={({ item: option }) => (
          <ListRow
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            trailing={<RadioMark checked={option.value === value} />}
            onPress={() => onSelect(option.value)}
            className="px-0"
          />
        )}
      />
    </>
  );
}

/** Picks one of `options`, then closes. */
export function OptionSheet<Value extends string | number | null>({
  visible,
  onClose,
  title,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>) {
  function selectOption(value: Value) {
    haptics.select();
    onSelect(value);
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={title} scroll={false}>
      <OptionList {...listProps} onSelect={selectOption} />
    </Sheet>
  );
}
