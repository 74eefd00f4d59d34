import { indexById } from '@rotaloom/core/collections';
import { jobEndpoints, type Job } from '@rotaloom/core/contract/jobs';
import {
  templateEndpoints,
  type Template,
} from '@rotaloom/core/contract/templates';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import {
  DetailRow,
  EmptyState,
  IconButton,
  QueryView,
  RowCard,
  Screen,
} from '@/components/common';
import { ActionSheet, ConfirmDialog } from '@/components/modals';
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

function PatternList({
  template,
  jobs,
}: {
  template: Template;
  jobs: readonly Job[];
}): ReactNode {
  const jobsById = indexById(jobs);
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
  const menu = useDisclosure();
  const renameSheet = useDisclosure();
  const deleteDialog = useDisclosure();
  const update = useApiMutation(templateEndpoints.update);
  const remove = useApiMutation(templateEndpoints.remove, {
    successMessage: 'Template deleted',
  });
  return (
    <>
      <IconButton
        filled
        icon="more-horizontal"
        label="Template actions"
        onPress={menu.open}
      />
      {menu.isOpen && (
        <ActionSheet
          title="Template actions"
          actions={[
            { title: 'Rename', icon: 'edit-2', onPress: renameSheet.open },
            {
              title: 'Delete',
              icon: 'trash-2',
              tone: 'danger',
              onPress: deleteDialog.open,
            },
          ]}
          onClose={menu.close}
        />
      )}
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
  const jobTree = useApiQuery(jobEndpoints.getTree, {});
  const addSheet = useDisclosure();

  return (
    <Screen
      title={query.data?.name ?? 'Template'}
      subtitle={
        query.data &&
        `${query.data.locationName} · ${describeSlots(query.data.slots)}`
      }
      action={query.data && <TemplateActions template={query.data} />}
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
            <QueryView query={jobTree}>
              {({ jobs }) => <PatternList template={template} jobs={jobs} />}
            </QueryView>
            {addSheet.isOpen && (
              <SlotPatternSheet template={template} onClose={addSheet.close} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
