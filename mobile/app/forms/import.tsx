import {
  IMPORT_KIND_NAMES,
  IMPORT_KINDS,
  type ImportKind,
} from '@rotaloom/core/contract/imports';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FormCard, PillTabs, Screen, Switch, Text } from '@/components/common';
import { ColumnsCard } from '@/components/imports/ColumnsCard';
import { FileCard, SampleCard } from '@/components/imports/FileCard';
import {
  describeRecordCount,
  KIND_DETAILS,
} from '@/components/imports/importKinds';
import { ImportPreview } from '@/components/imports/ImportPreview';
import { ImportProgress } from '@/components/imports/ImportProgress';
import { ImportStatus } from '@/components/imports/ImportStatus';
import { ImportSummary } from '@/components/imports/ImportSummary';
import { useImportSession } from '@/components/imports/useImportSession';
import { LeaveGuard } from '@/components/modals';
import { useAppNavigation, useRouteParams } from '@/hooks';

const KIND_OPTIONS = IMPORT_KINDS.map((kind) => ({
  value: kind,
  label: KIND_DETAILS[kind].label,
}));

export function ImportScreen(): ReactNode {
  const params = useRouteParams<'Import'>();
  const { setParams } = useAppNavigation();
  const kind =
    IMPORT_KINDS.find((candidate) => candidate === params?.kind) ?? 'locations';
  const session = useImportSession(kind);
  const [shouldActivate, setShouldActivate] = useState(true);
  const { file, result, pending, options, updatePreview } = session;
  const title = `Import ${IMPORT_KIND_NAMES[kind]}`;

  function startImport(nextKind: ImportKind): void {
    session.resetSession();
    setParams<'Import'>({ kind: nextKind });
  }

  if (!file) {
    return (
      <Screen
        title="Import"
        width="narrow"
        toolbar={
          <PillTabs
            options={KIND_OPTIONS}
            value={kind}
            onChange={startImport}
          />
        }
      >
        <FileCard session={session} />
        <SampleCard kind={kind} />
      </Screen>
    );
  }

  const status = (
    <ImportStatus
      kind={kind}
      session={session}
      onConfirm={() => session.confirmImport({ activate: shouldActivate })}
    />
  );

  if (!result) {
    return (
      <Screen title={title} width="narrow">
        <FileCard session={session}>{status}</FileCard>
      </Screen>
    );
  }

  if (session.isImported) {
    return (
      <Screen title={title} width="narrow">
        <ImportSummary
          kind={kind}
          result={result}
          onStartImport={startImport}
        />
      </Screen>
    );
  }

  if (pending && !pending.dryRun) {
    return (
      <Screen title={title} width="narrow">
        <FormCard title={file.name}>
          <ImportProgress
            pending={pending}
            serverStep={`Saving ${describeRecordCount(kind, result.created + result.updated)}`}
          />
          <Text color="muted">The file is saved whole, or not at all.</Text>
        </FormCard>
      </Screen>
    );
  }

  return (
    <Screen title={title} footer={status}>
      <View className="gap-3 wide:flex-row wide:items-start">
        <View className="gap-3 wide:w-2/5">
          <FileCard session={session} />
          <ColumnsCard
            layout={result}
            mapping={options.mapping}
            canCreateComplianceType={kind === 'members'}
            onChange={(mapping) => updatePreview({ mapping })}
          />
        </View>
        <View className="gap-3 wide:flex-1">
          <ImportPreview kind={kind} result={result} session={session}>
            {kind === 'members' &&
              result.created > 0 &&
              result.problemCount === 0 && (
                <FormCard>
                  <Switch
                    label="Activate the new workers"
                    hint="Book them today, before they have the app. Nobody is e-mailed until you send the invitations."
                    value={shouldActivate}
                    onChange={setShouldActivate}
                  />
                </FormCard>
              )}
          </ImportPreview>
        </View>
      </View>
      <LeaveGuard isDirty={Boolean(options.mapping || options.replacements)} />
    </Screen>
  );
}
