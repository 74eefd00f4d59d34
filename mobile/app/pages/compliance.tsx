import {
  complianceEndpoints,
  type ComplianceScope,
} from '@rotaloom/core/contract/compliance';
import { exportEndpoints } from '@rotaloom/core/contract/exports';
import {
  ACTIONABLE_COMPLIANCE_STATUSES,
  COMPLIANCE_STATUSES,
} from '@rotaloom/core/rules/documents';
import { useState, type ReactNode } from 'react';
import {
  Figure,
  FilterPill,
  Grid,
  PillRow,
  PillTabs,
  Screen,
  SplitView,
} from '@/components/common';
import { BookingRiskList } from '@/components/compliance/BookingRiskList';
import { ComplianceDocumentList } from '@/components/compliance/ComplianceDocumentList';
import { RequestDocumentSheet } from '@/components/compliance/RequestDocumentSheet';
import { UnrequiredTypesNotice } from '@/components/compliance/UnrequiredTypesNotice';
import { DocumentDetail } from '@/components/documents/DocumentDetail';
import {
  COMPLIANCE_BADGES,
  COMPLIANCE_STATUS_OPTIONS,
} from '@/components/documents/documentText';
import { ExportButton } from '@/components/exports/ExportButton';
import { LocationFilter } from '@/components/locations/LocationFilter';
import {
  useApiQuery,
  useAppNavigation,
  useDisclosure,
  useIsWide,
  useRouteParams,
} from '@/hooks';
import { useComplianceTypePicker } from '@/hooks/usePickers';

export function ComplianceScreen(): ReactNode {
  const params = useRouteParams<'Compliance'>();
  const { navigate, setParams } = useAppNavigation();
  const isWide = useIsWide();
  const requestSheet = useDisclosure();
  const typePicker = useComplianceTypePicker();
  const [scope, setScope] = useState<ComplianceScope>({});
  const [selectedId, setSelectedId] = useState<string>();
  const { data: summary } = useApiQuery(
    complianceEndpoints.getSummary,
    { query: scope },
    { keepPrevious: true },
  );
  const tab = params?.tab === 'risks' ? 'risks' : 'documents';
  const status = COMPLIANCE_STATUSES.find((value) => value === params?.status);

  const filters = (
    <PillRow>
      {tab === 'documents' && (
        <FilterPill
          label="Status"
          allLabel="Expired, missing and expiring"
          options={COMPLIANCE_STATUS_OPTIONS}
          value={status}
          onChange={(value) => setParams<'Compliance'>({ status: value })}
        />
      )}
      <FilterPill
        label="Type"
        allLabel="All types"
        {...typePicker}
        value={scope.typeId}
        onChange={(typeId) => setScope({ ...scope, typeId })}
      />
      <LocationFilter
        locationId={scope.locationId}
        onChange={(locationId) => setScope({ ...scope, locationId })}
      />
    </PillRow>
  );
  const figures = (
    <Grid columns={3}>
      {ACTIONABLE_COMPLIANCE_STATUSES.map((value) => (
        <Figure
          key={value}
          {...COMPLIANCE_BADGES[value]}
          value={summary?.documentCounts[value] ?? '–'}
          onPress={() =>
            setParams<'Compliance'>({
              status: value === status ? undefined : value,
            })
          }
        />
      ))}
    </Grid>
  );

  const list = (
    <Screen
      title="Compliance"
      action={
        tab === 'documents' && (
          <ExportButton
            label="Export compliance"
            endpoint={exportEndpoints.compliance}
            getInput={(format) => ({ query: { ...scope, status, format } })}
          />
        )
      }
      scroll={false}
      addAction={
        tab === 'documents'
          ? { label: 'Ask for a document', onPress: requestSheet.open }
          : undefined
      }
      toolbar={
        <PillTabs
          value={tab}
          options={[
            { value: 'documents', label: 'Documents' },
            {
              value: 'risks',
              label: 'Shifts at risk',
              count: summary?.bookingRiskCount,
            },
          ]}
          onChange={(value) => setParams<'Compliance'>({ tab: value })}
        />
      }
    >
      {tab === 'risks' ? (
        <BookingRiskList
          scope={scope}
          header={
            <>
              <UnrequiredTypesNotice />
              {filters}
            </>
          }
        />
      ) : (
        <ComplianceDocumentList
          filter={{ ...scope, status }}
          header={
            <>
              <UnrequiredTypesNotice />
              {figures}
              {filters}
            </>
          }
          selectedId={isWide ? selectedId : undefined}
          onSelect={(documentId) =>
            isWide
              ? setSelectedId(documentId)
              : navigate('DocumentDetail', { documentId })
          }
        />
      )}
      {requestSheet.isOpen && (
        <RequestDocumentSheet onClose={requestSheet.close} />
      )}
    </Screen>
  );

  if (tab === 'risks') return list;
  return (
    <SplitView
      detail={
        selectedId && (
          <DocumentDetail
            key={selectedId}
            documentId={selectedId}
            onRemoved={() => setSelectedId(undefined)}
          />
        )
      }
      placeholder={{
        icon: 'shield',
        title: 'Uploads and history',
        message: 'The selected document shows here.',
      }}
      list={list}
    />
  );
}
