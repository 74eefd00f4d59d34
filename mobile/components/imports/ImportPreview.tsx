import type { ImportKind, ImportResult } from '@rotaloom/core/contract/imports';
import type { PropsWithChildren, ReactNode } from 'react';
import { DateOrderCard } from './DateOrderCard';
import { OutcomeFigures } from './OutcomeFigures';
import { getOutcomeGroup } from './outcomes';
import { ReplacementsCard } from './ReplacementsCard';
import { RowListCard } from './RowList';
import { UnknownNamesCard } from './UnknownNamesCard';
import type { ImportSession } from './useImportSession';

interface ImportPreviewProps extends PropsWithChildren {
  kind: ImportKind;
  result: ImportResult;
  session: ImportSession;
}

/** The questions first, then the summary. `children` go directly below the figures. */
export function ImportPreview({
  kind,
  result,
  session: { options, updatePreview },
  children,
}: ImportPreviewProps): ReactNode {
  const { replacements = [] } = options;
  const unknownNames = result.unknownNames.filter(
    ({ type, name }) =>
      !replacements.some(
        (replacement) => replacement.type === type && replacement.name === name,
      ),
  );
  return (
    <>
      {result.ambiguousDate && (
        <DateOrderCard
          date={result.ambiguousDate}
          value={options.dateOrder}
          onChange={(dateOrder) => updatePreview({ dateOrder })}
        />
      )}
      {unknownNames.length > 0 && (
        <UnknownNamesCard
          kind={kind}
          unknownNames={unknownNames}
          onReplace={(added) =>
            updatePreview({ replacements: [...replacements, ...added] })
          }
        />
      )}
      {replacements.length > 0 && (
        <ReplacementsCard
          replacements={replacements}
          onChange={(remaining) => updatePreview({ replacements: remaining })}
        />
      )}
      <OutcomeFigures result={result} />
      {children}
      <RowListCard
        tone="danger"
        title="Problems"
        entries={result.problems}
        totalCount={result.problemCount}
      />
      <RowListCard
        tone="warning"
        title="Good to know"
        entries={result.warnings}
        totalCount={result.warningCount}
      />
      <RowListCard {...getOutcomeGroup(result, 'created')} />
      <RowListCard {...getOutcomeGroup(result, 'updated')} />
    </>
  );
}
