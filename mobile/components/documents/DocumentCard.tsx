import type { DocumentAssignment } from '@rotaloom/core/contract/documents';
import { isUploadDue } from '@rotaloom/core/rules/documents';
import { describeList } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { Button, Card, DetailRow } from '@/components/common';
import { useAppNavigation, useMembership } from '@/hooks';
import {
  describeCoverage,
  describeUploadTime,
  getDocumentBadge,
} from './documentText';
import { ReasonQuote } from './ReasonQuote';

interface DocumentCardProps {
  document: DocumentAssignment;
  /** Defaults to the type's name. */
  title?: string;
  actions?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
}

function describeNeed({ neededFor }: DocumentAssignment): string {
  return neededFor.length > 0
    ? `Needed for ${describeList(neededFor)}`
    : 'Asked for by a manager';
}

export function DocumentCard({
  document,
  title = document.typeName,
  ...cardProps
}: DocumentCardProps): ReactNode {
  const { timeZone } = useMembership();
  const { currentUpload, required, complianceStatus } = document;
  const badge = getDocumentBadge(document, timeZone);
  const coverage = describeCoverage(document, timeZone);
  const isBlockingShifts =
    required &&
    (complianceStatus === 'missing' || complianceStatus === 'expired');
  return (
    <Card title={title} tone={badge.tone} badge={badge} {...cardProps}>
      <ReasonQuote reason={currentUpload?.reviewNote} />
      {currentUpload?.status === 'submitted' && (
        <DetailRow
          icon="clock"
          text={describeUploadTime(currentUpload, timeZone)}
        />
      )}
      {coverage !== null && <DetailRow icon="calendar" text={coverage} />}
      {currentUpload?.fileId === null && (
        <DetailRow icon="file-minus" text="No file held" />
      )}
      {isBlockingShifts && (
        <DetailRow icon="briefcase" text={describeNeed(document)} />
      )}
    </Card>
  );
}

function getUploadLabel({ status }: DocumentAssignment): string {
  if (status === 'missing') return 'Upload';
  return status === 'rejected' ? 'Upload again' : 'Replace';
}

export function UploadButton({
  document,
}: {
  document: DocumentAssignment;
}): ReactNode {
  const { navigate } = useAppNavigation();
  const label = getUploadLabel(document);
  const isUrgent = isUploadDue(document) && document.status !== 'approved';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${document.typeName}`}
      variant={isUrgent ? 'primary' : 'secondary'}
      onPress={() => navigate('Upload', { documentId: document.id })}
    />
  );
}
