import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { PagedList, VirtualList } from '@/components/common/PagedList';
import { SearchBox } from '@/components/common/SearchBox';
import {
  EmptyState,
  QueryView,
  type EmptyStateProps,
  type QueryState,
} from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { CheckMark, RadioMark } from '@/components/common/Toggles';
import { Touchable } from '@/components/common/Touchable';
import { useIsWide } from '@/hooks/useIsWide';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { joinClasses } from '@/utils/classNames';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;
const INDENT_WIDTH = 16;

export interface Option {
  value: string;
  label: string;
  description?: string;
  /** The nesting level in a tree, from 0. */
  indent?: number;
  disabled?: boolean;
}

/** See `usePagedOptions`. */
export interface PagedOptions {
  query: PagedQuery<Option>;
  search: string;
  setSearch: (search: string) => void;
}

export type OptionSource = readonly Option[] | PagedOptions;

export interface OptionSourceProps {
  options: OptionSource;
  /** The query that an array of `options` comes from. The picker shows its loading and error states. */
  optionsQuery?: QueryState;
}

export function listLoadedOptions(source: OptionSource): readonly Option[] {
  return 'query' in source ? source.query.items : source;
}

function filterOptions(options: readonly Option[], search: string): Option[] {
  const searchText = search.trim().toLowerCase();
  return options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchText),
  );
}

interface OptionPickerProps extends OptionSourceProps {
  title: string;
  selectedValues: readonly string[];
  /** Keeps the picker open, and calls `onSelect` for each option that is toggled. */
  multiple?: boolean;
  emptyMessage?: string;
  onSelect: (option: Option) => void;
  onClose: () => void;
}

export function OptionPicker({
  title,
  options,
  optionsQuery,
  selectedValues,
  multiple,
  emptyMessage = 'There is nothing to choose from yet.',
  onSelect,
  onClose,
}: OptionPickerProps): ReactNode {
  const isWide = useIsWide();
  const [localSearch, setLocalSearch] = useState('');
  const { query, search, setSearch } =
    'query' in options
      ? options
      : { query: null, search: localSearch, setSearch: setLocalSearch };
  const loadedOptions = listLoadedOptions(options);
  const isSearchable =
    query !== null || loadedOptions.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const empty: EmptyStateProps = search
    ? {
        icon: 'search',
        title: 'No matches',
        message: 'Check the spelling, or try fewer letters.',
      }
    : { icon: 'inbox', title: 'Nothing here', message: emptyMessage };

  function closePicker(): void {
    setSearch('');
    onClose();
  }

  function renderOption(option: Option): ReactNode {
    const isSelected = selectedValues.includes(option.value);
    return (
      <Touchable
        key={option.value}
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        disabled={option.disabled}
        onPress={() => {
          if (!multiple) closePicker();
          onSelect(option);
        }}
        className={joinClasses(
          '-mx-2 min-h-12 flex-row items-center gap-3 rounded-lg bg-card p-2',
          option.disabled && 'opacity-50',
        )}
      >
        {multiple ? (
          <CheckMark checked={isSelected} />
        ) : (
          <RadioMark checked={isSelected} />
        )}
        <View
          className="flex-1"
          style={{
            paddingLeft: search ? 0 : (option.indent ?? 0) * INDENT_WIDTH,
          }}
        >
          <Text variant="lead" weight={isSelected ? 'semibold' : 'regular'}>
            {option.label}
          </Text>
          {option.description ? (
            <Text color="muted">{option.description}</Text>
          ) : null}
        </View>
      </Touchable>
    );
  }

  function renderOptions(): ReactNode {
    if (query)
      return (
        <PagedList
          dense
          query={query}
          getKey={({ value }) => value}
          renderItem={renderOption}
          empty={empty}
        />
      );
    const matches = filterOptions(loadedOptions, search);
    if (matches.length === 0) return <EmptyState {...empty} />;
    return isSearchable ? (
      <VirtualList
        dense
        items={matches}
        getKey={({ value }) => value}
        renderItem={renderOption}
      />
    ) : (
      <View>{matches.map(renderOption)}</View>
    );
  }

  return (
    <Sheet
      title={title}
      scroll={!isSearchable}
      onClose={closePicker}
      toolbar={
        isSearchable && (
          <SearchBox
            label="Search"
            value={search}
            onChange={setSearch}
            autoFocus={isWide}
          />
        )
      }
      footer={multiple && <Button label="Done" onPress={closePicker} />}
    >
      {optionsQuery ? (
        <QueryView query={optionsQuery}>{renderOptions}</QueryView>
      ) : (
        renderOptions()
      )}
    </Sheet>
  );
}
