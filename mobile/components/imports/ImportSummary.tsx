import {
  IMPORT_KIND_NAMES,
  IMPORT_KINDS,
  type ImportKind,
  type ImportResult,
} from '@rotaloom/core/contract/imports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components/common';
import { UnrequiredTypesNotice } from '@/components/compliance/UnrequiredTypesNotice';
import { UnsentInvitationsCard } from '@/components/people/UnsentInvitationsCard';
import { useAppNavigation } from '@/hooks';
import { describeRecordCount, KIND_DETAILS } from './importKinds';
import { OutcomeFigures } from './OutcomeFigures';
import { RowListCard } from './RowList';

interface ImportSummaryProps {
  kind: ImportKind;
  result: ImportResult;
  onStartImport: (kind: ImportKind) => void;
}

export function ImportSummary({
  kind,
  result,
  onStartImport,
}: ImportSummaryProps): ReactNode {
  const { openDestination } = useAppNavigation();
  const { label, destination } = KIND_DETAILS[kind].result;
  const nextKind = IMPORT_KINDS[IMPORT_KINDS.indexOf(kind) + 1];
  return (
    <>
      <View className="items-center gap-3 py-4">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-success-tint">
          <Icon name="check" size={28} color="success-text" />
        </View>
        <Text variant="header" role="alert" className="text-center">
          {`${describeRecordCount(kind, result.created + result.updated)} imported`}
        </Text>
      </View>
      <OutcomeFigures result={result} />
      {kind === 'members' && <UnsentInvitationsCard />}
      {kind === 'members' && <UnrequiredTypesNotice />}
      <RowListCard
        tone="warning"
        title="Good to know"
        entries={result.warnings}
        totalCount={result.warningCount}
      />
      {nextKind && (
        <Button
          label={`Next: import ${IMPORT_KIND_NAMES[nextKind]}`}
          onPress={() => onStartImport(nextKind)}
        />
      )}
      <Button
        label={label}
        variant={nextKind ? 'secondary' : 'primary'}
        onPress={() => openDestination(destination, { replace: true })}
      />
      <Button
        label="Import another file"
        variant="plain"
        onPress={() => onStartImport(kind)}
      />
    </>
  );
}
