import { indexById } from '@rotaloom/core/collections';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import {
  templateEndpoints,
  type Template,
} from '@rotaloom/core/contract/templates';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  DetailRow,
  EmptyState,
  QueryView,
  RowCard,
  Screen,
} from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import {
  describeSlots,
  describeWeekdays,
  getPatternKey,
  toPatterns,
  type SlotPattern,
} from '@/components/templates/slotPatterns';
import { SlotPatternSheet } from '@/components/templates/SlotPatternSheet';
import { TemplateNameSheet } from '@/components/templates/TemplateNameSheet';
import {
  useApiMutation,
  useApiQuery,
  useAppNavigation,
  useDisclosure,
  useRouteParams,
} from '@/hooks';
import { formatDuration } from '@/utils/format';

function PatternList({ template }: { template: Template }): ReactNode {
  const jobsById = indexById(
    useApiQuery(jobEndpoints.getTree, {}).data?.jobs ?? [],
  );
  const [editedPattern, setEditedPattern] = useState<SlotPattern>();
  return (
    <>
      {toPatterns(template.slots).map((pattern) => (
        <RowCard
          key={getPatternKey(pattern)}
          tone="info"
          title={`${pattern.start}–${pattern.end}`}
          titleNote={
            pattern.breakMinutes > 0
              ? `${formatDuration(pattern.breakMinutes)} break`
              : undefined
          }
          badge={{
            label: describeCount(pattern.headcount, 'place'),
            tone: 'neutral',
          }}
          onPress={() => setEditedPattern(pattern)}
        >
          <DetailRow
            icon="briefcase"
            text={jobsById.get(pattern.jobId)?.name ?? ''}
          />
          <DetailRow
            icon="calendar"
            text={describeWeekdays(pattern.weekdays)}
          />
        </RowCard>
      ))}
      {editedPattern && (
        <SlotPatternSheet
          template={template}
          pattern={editedPattern}
          onClose={() => setEditedPattern(undefined)}
        />
      )}
    </>
  );
}

function TemplateActions({
  template: { id, name },
}: {
  template: Template;
}): ReactNode {
  const { goBack } = useAppNavigation();
  const renameSheet = useDisclosure();
  const deleteDialog = useDisclosure();
  const update = useApiMutation(templateEndpoints.update);
  const remove = useApiMutation(templateEndpoints.remove, {
    successMessage: 'Template deleted',
  });
  return (
    <>
      <ButtonRow>
        <Button
          label="Delete"
          variant="dangerTinted"
          onPress={deleteDialog.open}
        />
        <Button label="Rename" variant="secondary" onPress={renameSheet.open} />
      </ButtonRow>
      {renameSheet.isOpen && (
        <TemplateNameSheet
          title="Rename template"
          initialName={name}
          onSave={(body) => update.mutateAsync({ params: { id }, body })}
          onClose={renameSheet.close}
        />
      )}
      {deleteDialog.isOpen && (
        <ConfirmDialog
          destructive
          title={`Delete ${name}?`}
          message="Rotas that were built from it keep their shifts."
          confirmLabel="Delete template"
          onConfirm={() => remove.mutateAsync({ params: { id } }).then(goBack)}
          onClose={deleteDialog.close}
        />
      )}
    </>
  );
}

export function TemplateDetailScreen(): ReactNode {
  const { templateId } = useRouteParams<'TemplateDetail'>();
  const query = useApiQuery(templateEndpoints.get, {
    params: { id: templateId },
  });
  const addSheet = useDisclosure();

  return (
    <Screen
      title={query.data?.name ?? 'Template'}
      subtitle={
        query.data &&
        `${query.data.locationName} · ${describeSlots(query.data.slots)}`
      }
      onRefresh={query.refetch}
      addAction={query.data && { label: 'Add shift', onPress: addSheet.open }}
    >
      <QueryView query={query}>
        {(template) => (
          <>
            {template.slots.length === 0 && (
              <EmptyState
                icon="calendar"
                title="No shifts yet"
                message="Add each shift once, with the days it runs on."
                action={{
                  label: 'Add the first shift',
                  onPress: addSheet.open,
                }}
              />
            )}
            <PatternList template={template} />
            <View className="wide:self-end">
              <TemplateActions template={template} />
            </View>
            {addSheet.isOpen && (
              <SlotPatternSheet template={template} onClose={addSheet.close} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
