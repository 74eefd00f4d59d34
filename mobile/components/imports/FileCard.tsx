import {
  importEndpoints,
  type ImportKind,
} from '@rotaloom/core/contract/imports';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  Card,
  DetailRow,
  FormCard,
  FormError,
  Icon,
  SelectInput,
  Text,
  TrailingRow,
} from '@/components/common';
import { DownloadButton } from '@/components/exports/DownloadButton';
import { useToast } from '@/hooks';
import { KIND_DETAILS } from './importKinds';
import type { ImportSession } from './useImportSession';

/** `children` go below the chosen file's name. */
export function FileCard({
  session,
  children,
}: PropsWithChildren<{ session: ImportSession }>): ReactNode {
  const { showError } = useToast();
  const { file, result } = session;
  const chooseFile = (): void => void session.chooseFile().catch(showError);

  if (!file) {
    return (
      <FormCard>
        <View className="items-center gap-2 pt-2">
          <View className="mb-1 h-14 w-14 items-center justify-center rounded-full bg-info-tint">
            <Icon name="upload" size={24} color="info-text" />
          </View>
          <Text variant="section" className="text-center">
            Choose a spreadsheet
          </Text>
          <Text color="muted" className="text-center">
            Excel, CSV or TSV, up to 10 MB. You see a preview before anything is
            saved.
          </Text>
        </View>
        <FormError message={session.errorMessage} />
        <Button label="Choose file" onPress={chooseFile} />
      </FormCard>
    );
  }

  return (
    <FormCard>
      <TrailingRow
        trailing={
          <Button
            label="Change"
            accessibilityLabel="Change file"
            variant="secondary"
            size="small"
            onPress={chooseFile}
          />
        }
      >
        <View className="flex-row items-center gap-3">
          <Icon name="file-text" size={24} color="info-text" />
          <Text variant="title" numberOfLines={3} className="flex-1">
            {file.name}
          </Text>
        </View>
      </TrailingRow>
      {result?.sheetName && result.sheetNames.length > 1 ? (
        <SelectInput
          label="Sheet"
          options={result.sheetNames.map((name) => ({
            value: name,
            label: name,
          }))}
          values={[result.sheetName]}
          onChange={([sheetName]) => session.updatePreview({ sheetName })}
        />
      ) : null}
      {children}
    </FormCard>
  );
}

export function SampleCard({ kind }: { kind: ImportKind }): ReactNode {
  const { singular, requiredColumns, optionalColumns, matchRule } =
    KIND_DETAILS[kind];
  const buttonProps = {
    endpoint: importEndpoints.getSample,
    variant: 'secondary',
    size: 'small',
  } as const;
  return (
    <Card
      title={`One row for each ${singular}`}
      actions={
        <ButtonRow>
          <DownloadButton
            {...buttonProps}
            input={{ query: { kind, format: 'xlsx' } }}
            label="Excel sample"
          />
          <DownloadButton
            {...buttonProps}
            input={{ query: { kind, format: 'csv' } }}
            label="CSV sample"
          />
        </ButtonRow>
      }
    >
      <DetailRow icon="check-circle" text={`Each needs ${requiredColumns}`} />
      <DetailRow icon="plus-circle" text={`Optional: ${optionalColumns}`} />
      <DetailRow icon="refresh-cw" text={matchRule} />
    </Card>
  );
}
