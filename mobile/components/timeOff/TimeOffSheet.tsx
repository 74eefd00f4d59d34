import { timeOffEndpoints } from '@rotaloom/core/contract/timeOff';
import { TIME_OFF_KINDS } from '@rotaloom/core/rules/timeOff';
import { useEffect, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  Grid,
  RetryNotice,
  SelectField,
  TextField,
} from '@/components/common';
import { FormSheet } from '@/components/modals';
import {
  useApiForm,
  useApiMutation,
  useApiQuery,
  useMembership,
  useToast,
  type FieldProps,
} from '@/hooks';
import { useMemberPicker } from '@/hooks/usePickers';
import { getToday } from '@/utils/format';
import { ConflictNotice } from './ConflictNotice';
import { describeOutcome, KIND_STYLES } from './timeOffText';

const KIND_OPTIONS = TIME_OFF_KINDS.map((value) => ({
  value,
  label: KIND_STYLES[value].label,
}));

interface TimeOffSheetProps {
  /** Without it, the manager picks a member. */
  memberId?: string;
  onClose: () => void;
}

// A separate component, because only managers may load the list of members.
function MemberField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const memberPicker = useMemberPicker({ status: 'active', role: 'worker' });
  return <SelectField {...props} {...memberPicker} />;
}

export function TimeOffSheet({
  memberId,
  onClose,
}: TimeOffSheetProps): ReactNode {
  const membership = useMembership();
  const { showToast } = useToast();
  const createTimeOff = useApiMutation(timeOffEndpoints.create);
  const isOwn = memberId === membership.memberId;
  const initialDate = isOwn ? '' : getToday(membership.timeZone);
  const form = useApiForm({
    schema: timeOffEndpoints.create.body,
    defaultValues: {
      memberId: memberId ?? '',
      kind: isOwn ? 'holiday' : 'sick',
      from: initialDate,
      to: initialDate,
      note: '',
    },
    async onSubmit(body) {
      showToast(describeOutcome(await createTimeOff.mutateAsync({ body })));
      onClose();
    },
  });
  const { control, getValues, setValue } = form;
  const [selectedId, from, to] = useWatch({
    control,
    name: ['memberId', 'from', 'to'],
  });
  const dates = timeOffEndpoints.listConflicts.query.safeParse({
    from,
    to,
  }).data;
  const { data, error } = useApiQuery(
    timeOffEndpoints.listConflicts,
    selectedId && dates ? { params: { id: selectedId }, query: dates } : null,
  );

  useEffect(() => {
    if (getValues('to') < from) setValue('to', from, { shouldValidate: true });
  }, [from, getValues, setValue]);

  return (
    <FormSheet
      title={isOwn ? 'Ask for time off' : 'Record time off'}
      form={form}
      submitLabel={isOwn ? 'Send request' : 'Record'}
      onClose={onClose}
    >
      {memberId === undefined && (
        <MemberField control={control} name="memberId" label="Person" />
      )}
      <ChoiceField
        control={control}
        name="kind"
        label="Type"
        options={KIND_OPTIONS}
      />
      <Grid columns={2}>
        <DateField control={control} name="from" label="First day" />
        <DateField
          control={control}
          name="to"
          label="Last day"
          minDate={from || undefined}
        />
      </Grid>
      {!data && error && (
        <RetryNotice message="Couldn’t check for booked shifts" />
      )}
      <ConflictNotice
        titlePrefix={isOwn ? 'If approved, you come off' : 'This frees'}
        conflicts={data?.conflicts ?? []}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        hint={
          isOwn
            ? 'Optional. Your manager sees it.'
            : 'Optional. They see it too.'
        }
        multiline
      />
    </FormSheet>
  );
}
