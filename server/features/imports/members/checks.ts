import { describeDate } from '@rotaloom/core/text/messageFormat';
import type { ImportedCheck } from '../../documents/importedChecks';
import type { ParsedRow } from '../parsing/field';
import type { ImportReport } from '../report';
import { type ExpiryType, type MemberFields } from './fields';
import type { StoredMember } from './queries';

export interface PlannedCheck extends Omit<ImportedCheck, 'memberId'> {
  description: string;
}

export interface CheckContext {
  types: ExpiryType[];
  importerId: string;
  today: string;
  report: ImportReport;
}

function describeExpiry(expiresOn: string | null, today: string): string {
  if (expiresOn === null) return 'checked, no expiry';
  return `${expiresOn < today ? 'expired' : 'expires'} ${describeDate(expiresOn)}`;
}

/** The checks that a row records. It warns of each date that `recordImportedChecks` would ignore. */
export function planChecks(
  { types, importerId, today, report }: CheckContext,
  { rowNumber, values }: ParsedRow<MemberFields>,
  member?: StoredMember,
): PlannedCheck[] {
  return types.flatMap((type) => {
    const expiresOn = values[type.key];
    if (expiresOn === undefined) return [];
    const document = member?.documents.find(({ typeId }) => typeId === type.id);
    if (member && document) {
      if (document.coveredUntil !== expiresOn)
        report.addWarning(
          rowNumber,
          `${member.displayName} already has a ${type.name} on record, which stays as it is.`,
        );
      return [];
    }
    if (member?.id === importerId) {
      report.addWarning(
        rowNumber,
        `You cannot approve your own ${type.name}, so its date is left out.`,
      );
      return [];
    }
    return {
      typeId: type.id,
      expiresOn,
      description: `${type.name} ${describeExpiry(expiresOn, today)}`,
    };
  });
}
