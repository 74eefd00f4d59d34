import type { ReactNode } from 'react';
import { DocumentDetail } from '@/components/documents/DocumentDetail';
import { useAppNavigation, useRouteParams } from '@/hooks';

export function DocumentDetailScreen(): ReactNode {
  const { documentId } = useRouteParams<'DocumentDetail'>();
  const { goBack } = useAppNavigation();
  return (
    <DocumentDetail
      key={documentId}
      documentId={documentId}
      onRemoved={goBack}
    />
  );
}
