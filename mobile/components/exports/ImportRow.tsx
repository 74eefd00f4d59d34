import {
  IMPORT_KIND_NAMES,
  type ImportKind,
} from '@rotaloom/core/contract/imports';
import type { ReactNode } from 'react';
import { MenuGroup, MenuRow } from '@/components/common';
import { useAppNavigation, useHasAccess } from '@/hooks';

/** Closes its sheet and opens Import. Renders nothing unless the member is an Admin. */
export function ImportRow({
  kind,
  onClose,
}: {
  kind: ImportKind;
  onClose: () => void;
}): ReactNode {
  const { navigate } = useAppNavigation();
  const isAdmin = useHasAccess('admin');
  if (!isAdmin) return null;

  function openImport(): void {
    onClose();
    navigate('Import', { kind });
  }

  return (
    <MenuGroup>
      <MenuRow
        icon="upload"
        title={`Import ${IMPORT_KIND_NAMES[kind]}`}
        subtitle="From a spreadsheet"
        onPress={openImport}
      />
    </MenuGroup>
  );
}
