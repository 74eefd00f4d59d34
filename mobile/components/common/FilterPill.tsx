import { useState, type ReactNode } from 'react';
import {
  listLoadedOptions,
  OptionPicker,
  type Option,
  type OptionSource,
  type OptionSourceProps,
} from '@/components/modals/OptionPicker';
import { useDisclosure } from '@/hooks/useDisclosure';
import { Pill } from './Pills';

interface FilterPillProps extends OptionSourceProps {
  label: string;
  /** The option that clears the filter, such as "All locations". */
  allLabel: string;
  /** Keeps `label` before the selected option, for filters that share their options. */
  keepsLabel?: boolean;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function prependOption(option: Option, source: OptionSource): OptionSource {
  if (!('query' in source)) return [option, ...source];
  if (source.search) return source;
  return {
    ...source,
    query: { ...source.query, items: [option, ...source.query.items] },
  };
}

/** A pill that opens a picker, and shows the selected option in place of `label`. */
export function FilterPill({
  label,
  allLabel,
  options,
  optionsQuery,
  keepsLabel,
  value,
  onChange,
}: FilterPillProps): ReactNode {
  const picker = useDisclosure();
  const [pickedOption, setPickedOption] = useState<Option>();
  const selectedLabel =
    value &&
    [...listLoadedOptions(options), pickedOption].find(
      (option) => option?.value === value,
    )?.label;
  const fullLabel = selectedLabel ? `${label}: ${selectedLabel}` : label;

  function selectOption(option: Option): void {
    setPickedOption(option);
    onChange(option.value || undefined);
  }

  return (
    <>
      <Pill
        label={keepsLabel ? fullLabel : selectedLabel || label}
        accessibilityLabel={fullLabel}
        icon="chevron-down"
        selected={Boolean(value)}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <OptionPicker
          title={label}
          options={prependOption({ value: '', label: allLabel }, options)}
          optionsQuery={optionsQuery}
          selectedValues={[value ?? '']}
          onSelect={selectOption}
          onClose={picker.close}
        />
      )}
    </>
  );
}
