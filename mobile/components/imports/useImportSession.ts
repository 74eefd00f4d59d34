import {
  importEndpoints,
  MAX_IMPORT_BYTES,
  type ImportKind,
  type ImportOptions,
  type ImportResult,
} from '@rotaloom/core/contract/imports';
import type { SaveProgress } from '@rotaloom/core/contract/live';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useApi } from '@/hooks';
import { describeError, hasErrorStatus } from '@/services/apiErrors';
import { pickFile, type PickedFile } from '@/services/filePicker';
import { subscribeToImportProgress } from '@/services/importProgress';
import { invalidateTopics } from '@/services/queryClient';

// Android and Windows report CSV files under several types.
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export interface PendingImport {
  dryRun: boolean;
  uploadedFraction: number;
  saveProgress?: SaveProgress;
}

interface SessionState {
  file?: PickedFile;
  options: ImportOptions;
  /** The latest response. It stays on screen while the next one is pending. */
  result?: ImportResult;
  isImported?: boolean;
  pending?: PendingImport;
  errorMessage?: string;
}

export interface ImportSession extends SessionState {
  chooseFile: () => Promise<void>;
  /** Previews the file again, with `changes` merged into the options. */
  updatePreview: (changes?: ImportOptions) => Promise<void>;
  confirmImport: (changes: ImportOptions) => Promise<void>;
  resetSession: () => void;
}

/** The state of one import. The server keeps none: each preview and the confirmation send the file. */
export function useImportSession(kind: ImportKind): ImportSession {
  const api = useApi();
  const queryClient = useQueryClient();
  const endpoint = importEndpoints[kind];
  const [state, setState] = useState<SessionState>({ options: {} });
  const latestRequestId = useRef(0);

  /** Returns to the first step, unless `file` has a preview whose options can still be changed. */
  function discardUnreadFile(file: PickedFile): void {
    setState((current) =>
      current.file === file && !current.result
        ? { ...current, file: undefined }
        : current,
    );
  }

  async function sendFile(
    file: PickedFile,
    options: ImportOptions,
    dryRun: boolean,
  ): Promise<void> {
    const requestId = ++latestRequestId.current;
    function updateState(changes: Partial<SessionState>): void {
      if (requestId === latestRequestId.current)
        setState((current) => ({ ...current, ...changes }));
    }

    updateState({
      file,
      options,
      errorMessage: undefined,
      pending: { dryRun, uploadedFraction: 0 },
    });
    const unsubscribe = subscribeToImportProgress((saveProgress) => {
      if (!dryRun)
        updateState({ pending: { dryRun, uploadedFraction: 1, saveProgress } });
    });
    try {
      const body = {
        ...options,
        mapping: JSON.stringify(options.mapping ?? {}),
        replacements: JSON.stringify(options.replacements ?? []),
      };
      const result = await api.request(
        endpoint,
        { query: { dryRun }, body },
        {
          file,
          onProgress: (uploadedFraction) =>
            updateState({ pending: { dryRun, uploadedFraction } }),
        },
      );
      const isImported = !dryRun && result.problemCount === 0;
      if (isImported) await invalidateTopics(queryClient, endpoint.topics);
      updateState({ result, isImported, pending: undefined });
    } catch (error) {
      updateState({ errorMessage: describeError(error), pending: undefined });
      if (hasErrorStatus(error, 400) || hasErrorStatus(error, 413))
        discardUnreadFile(file);
    } finally {
      unsubscribe();
    }
  }

  async function chooseFile(): Promise<void> {
    const file = await pickFile(SPREADSHEET_MIME_TYPES);
    if (!file) return;
    // A corrected copy of the same file keeps the choices that go by name.
    const options = {
      mapping: state.options.mapping,
      replacements: state.options.replacements,
    };
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      setState({
        options,
        errorMessage:
          'This file is too large. The limit is 10 MB, so split it into smaller files.',
      });
      return;
    }
    setState({ options });
    await sendFile(file, options, true);
  }

  async function resendFile(
    changes: ImportOptions | undefined,
    dryRun: boolean,
  ): Promise<void> {
    if (state.file)
      await sendFile(state.file, { ...state.options, ...changes }, dryRun);
  }

  return {
    ...state,
    chooseFile,
    updatePreview: (changes) => resendFile(changes, true),
    confirmImport: (changes) => resendFile(changes, false),
    resetSession: () => setState({ options: {} }),
  };
}
