import type { Location } from '@rotaloom/core/contract/locations';
import { templateEndpoints } from '@rotaloom/core/contract/templates';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import {
  Button,
  EmptyState,
  FormError,
  MenuGroup,
  MenuRow,
  QueryView,
} from '@/components/common';
import { Sheet } from '@/components/modals';
import { useAllPages, useAppNavigation } from '@/hooks';
import { describeError } from '@/services/apiErrors';
import { describeSlots } from './slotPatterns';

interface ApplyTemplateSheetProps {
  location: Location;
  onApply: (templateId: string) => Promise<void>;
  onClose: () => void;
}

export function ApplyTemplateSheet({
  location,
  onApply,
  onClose,
}: ApplyTemplateSheetProps): ReactNode {
  const { navigate } = useAppNavigation();
  const query = useAllPages(templateEndpoints.list, {
    query: { locationId: location.id },
  });
  const apply = useMutation({ mutationFn: onApply, onSuccess: onClose });

  function openTemplates(): void {
    onClose();
    navigate('Templates');
  }

  return (
    <Sheet
      title="Apply template"
      subtitle={location.name}
      onClose={onClose}
      footer={
        <>
          <FormError
            message={apply.error ? describeError(apply.error) : undefined}
          />
          <Button
            label="Manage templates"
            variant="secondary"
            onPress={openTemplates}
          />
        </>
      }
    >
      <QueryView query={query}>
        {(templates) =>
          templates.length === 0 ? (
            <EmptyState
              icon="layout"
              title="No templates here yet"
              message="Build a typical week, then choose Save as template."
            />
          ) : (
            <MenuGroup>
              {templates.map(({ id, name, slots }) => (
                <MenuRow
                  key={id}
                  title={name}
                  subtitle={describeSlots(slots)}
                  value={
                    <Button
                      size="small"
                      variant="tinted"
                      label="Apply"
                      accessibilityLabel={`Apply ${name}`}
                      loading={apply.isPending && apply.variables === id}
                      disabled={
                        slots.length === 0 ||
                        (apply.isPending && apply.variables !== id)
                      }
                      onPress={() => apply.mutate(id)}
                    />
                  }
                />
              ))}
            </MenuGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}
