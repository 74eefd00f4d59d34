import type {
  ColumnMapping,
  FileLayout,
} from '@rotaloom/core/contract/imports';
import { describeList } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider, Icon, Text, Touchable } from '@/components/common';
import { OptionPicker } from '@/components/modals';

const NO_FIELD = 'none';

type Column = FileLayout['columns'][number];

interface ColumnsCardProps {
  layout: FileLayout;
  mapping: ColumnMapping | undefined;
  onChange: (mapping: ColumnMapping) => void;
}

function ColumnRow({
  column,
  fieldLabel,
  onPress,
}: {
  column: Column;
  fieldLabel: string | undefined;
  onPress: () => void;
}): ReactNode {
  return (
    <View>
      <Divider />
      <Touchable
        aria-label={`Column ${column.header}: ${fieldLabel ?? 'left out'}`}
        onPress={onPress}
        className="min-h-11 flex-row items-center gap-2 py-1.5"
      >
        <View className="flex-1">
          <Text variant="label">{column.header}</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {column.example || 'Empty'}
          </Text>
        </View>
        <Text
          color={fieldLabel ? 'info' : 'muted'}
          weight="medium"
          className="max-w-[45%] text-right"
        >
          {fieldLabel ?? 'Left out'}
        </Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Touchable>
    </View>
  );
}

export function ColumnsCard({
  layout: { columns, fields },
  mapping,
  onChange,
}: ColumnsCardProps): ReactNode {
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  const unmatchedHeaders = columns
    .filter((column) => !column.field)
    .map((column) => column.header);
  const matchedCount = columns.length - unmatchedHeaders.length;

  function assignField({ header }: Column, key: string): void {
    const field = fields.find((candidate) => candidate.key === key);
    const displacedColumn = field?.isList
      ? undefined
      : columns.find((column) => column.field === key);
    onChange({
      ...mapping,
      ...(displacedColumn && { [displacedColumn.header]: null }),
      [header]: field?.key ?? null,
    });
  }

  return (
    <Card
      title="Columns"
      badge={{
        label: `${matchedCount} of ${columns.length} matched`,
        tone: unmatchedHeaders.length > 0 ? 'warning' : 'success',
      }}
    >
      <Text color="muted">
        {unmatchedHeaders.length > 0
          ? `Left out: ${describeList(unmatchedHeaders)}. `
          : ''}
        Choose a column to change what it holds.
      </Text>
      <View className="-mb-2 mt-1.5">
        {columns.map((column) => (
          <ColumnRow
            key={column.header}
            column={column}
            fieldLabel={
              fields.find((field) => field.key === column.field)?.label
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </View>
      {editedColumn && (
        <OptionPicker
          title={`What is in “${editedColumn.header}”?`}
          options={[
            { value: NO_FIELD, label: 'Leave out' },
            ...fields.map(({ key, label }) => ({ value: key, label })),
          ]}
          selectedValues={[editedColumn.field ?? NO_FIELD]}
          onSelect={({ value }) => assignField(editedColumn, value)}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Card>
  );
}
