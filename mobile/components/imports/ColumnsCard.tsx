import type {
  ColumnMapping,
  FileLayout,
} from '@rotaloom/core/contract/imports';
import { describeList } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  Icon,
  Text,
  Touchable,
  TrailingRow,
} from '@/components/common';
import { useDisclosure, useIsWide } from '@/hooks';
import { useIsLargeText } from '@/hooks/useFontScale';
import { FieldPicker } from './FieldPicker';

/** A phone lists only this many at first, so that the preview's questions stay in sight. */
const COLLAPSED_COLUMN_COUNT = 3;

type Column = FileLayout['columns'][number];

interface ColumnsCardProps {
  layout: FileLayout;
  mapping: ColumnMapping | undefined;
  canCreateComplianceType: boolean;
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
  const isLargeText = useIsLargeText();
  return (
    <View>
      <Divider />
      <Touchable
        aria-label={`Column ${column.header}: ${fieldLabel ?? 'left out'}`}
        onPress={onPress}
        className="min-h-11 flex-row items-center gap-2 py-1.5"
      >
        <TrailingRow
          className="flex-1"
          trailing={
            <Text
              color={fieldLabel ? 'info' : 'muted'}
              weight="medium"
              className={isLargeText ? undefined : 'max-w-32 text-right'}
            >
              {fieldLabel ?? 'Left out'}
            </Text>
          }
        >
          <Text variant="label">{column.header}</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {column.example || 'Empty'}
          </Text>
        </TrailingRow>
        <Icon name="chevron-down" size={16} color="muted" />
      </Touchable>
    </View>
  );
}

export function ColumnsCard({
  layout: { columns, fields },
  mapping,
  canCreateComplianceType,
  onChange,
}: ColumnsCardProps): ReactNode {
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  const isWide = useIsWide();
  const expansion = useDisclosure();
  const visibleColumns =
    isWide || expansion.isOpen
      ? columns
      : columns.slice(0, COLLAPSED_COLUMN_COUNT);
  const unmatchedHeaders = columns
    .filter((column) => !column.field)
    .map((column) => column.header);
  const matchedCount = columns.length - unmatchedHeaders.length;

  function assignField({ header }: Column, key: string | null): void {
    const field = fields.find((candidate) => candidate.key === key);
    const displacedColumn =
      field && !field.isList && columns.find((column) => column.field === key);
    onChange({
      ...mapping,
      ...(displacedColumn && { [displacedColumn.header]: null }),
      [header]: key,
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
      {unmatchedHeaders.length > 0 && (
        <Text color="muted">{`Left out: ${describeList(unmatchedHeaders)}`}</Text>
      )}
      <View className="-mb-2 mt-1.5">
        {visibleColumns.map((column) => (
          <ColumnRow
            key={column.header}
            column={column}
            fieldLabel={
              fields.find((field) => field.key === column.field)?.label
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
        {visibleColumns.length < columns.length && (
          <Button
            label={`Check all ${columns.length} columns`}
            variant="plain"
            size="small"
            onPress={expansion.open}
          />
        )}
      </View>
      {editedColumn && (
        <FieldPicker
          column={editedColumn}
          fields={fields}
          canCreateComplianceType={canCreateComplianceType}
          onSelect={(key) => assignField(editedColumn, key)}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Card>
  );
}
