import { nameSchema } from '@rotaloom/core/contract/fields';
import { memberEndpoints, type Member } from '@rotaloom/core/contract/members';
import type { z } from 'zod';
import {
  useApiForm,
  useApiMutation,
  useEditBaseline,
  type ApiForm,
} from '@/hooks';

const formSchema = memberEndpoints.update.body.extend({
  displayName: nameSchema,
});

export function useMemberForm(
  member: Member,
  onSaved: () => void,
): ApiForm<z.input<typeof formSchema>, z.output<typeof formSchema>> {
  const pickChanges = useEditBaseline(member);
  const update = useApiMutation(memberEndpoints.update, {
    successMessage: 'Changes saved',
  });
  return useApiForm({
    schema: formSchema,
    defaultValues: { ...member, email: member.email ?? '' },
    onSubmit: (values) =>
      update
        .mutateAsync({ params: { id: member.id }, body: pickChanges(values) })
        .then(onSaved),
  });
}
