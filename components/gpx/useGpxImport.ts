import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { useShowSheet } from '@/components/ui/useShowSheet';
import type { SliceOptions } from '@/lib/async/runInSlices';
import { GpxError } from '@/lib/gpx/GpxError';
import { importTrack } from '@/lib/gpx/importTrack';
import { readGpxFile, type GpxFile } from '@/lib/gpx/readGpxFile';
import type { GpxTrack } from '@/lib/gpx/types';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import { useServices } from '@/lib/services/ServicesContext';
import { importedTrackStore } from '@/lib/stores/importedTrackStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Parsing takes about this share of the time of a large import. */
const READING_FRACTION = 0.75;

export type ImportState =
  | { status: 'idle' }
  | { status: 'picking' }
  | { status: 'reading' | 'matching'; fileName: string; percentage: number }
  | { status: 'choosing'; file: GpxFile }
  | { status: 'failed'; fileName: string | null; error: GpxError };

interface GpxImport {
  state: ImportState;
  pickFile(): void;
  chooseTrack(file: GpxFile, track: GpxTrack): void;
  cancel(): void;
}

/** Runs an import from the file picker to the sheet on the map. Unmounting cancels it. */
export function useGpxImport(): GpxImport {
  const { documents } = useServices();
  const showSheet = useShowSheet();
  const setDraft = useAppStore(importedTrackStore, (store) => store.setDraft);
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startStep(
    status: 'reading' | 'matching',
    fileName: string,
    signal: AbortSignal,
  ): SliceOptions {
    let shownPercentage: number | null = null;
    function onProgress(fraction: number): void {
      const total =
        status === 'reading'
          ? fraction * READING_FRACTION
          : READING_FRACTION + fraction * (1 - READING_FRACTION);
      const percentage = Math.floor(total * 100);
      if (percentage !== shownPercentage) setState({ status, fileName, percentage });
      shownPercentage = percentage;
    }
    onProgress(0);
    return { onProgress, signal };
  }

  async function openTrack(
    file: GpxFile,
    track: GpxTrack | null,
    signal: AbortSignal,
  ): Promise<void> {
    const options = startStep('matching', file.fileName, signal);
    const content = await importTrack(getRoutingEngine(), file, track, options);
    const id = randomUUID();
    setDraft({ ...content, id, createdAt: new Date().toISOString() });
    showSheet({ type: 'importedTrack', importedTrackId: id });
  }

  async function runOperation(
    fileName: string | null,
    operation: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    await operation(signal).catch((cause: unknown) => {
      if (signal.aborted) return;
      const error = cause instanceof GpxError ? cause : new GpxError('unreadable', String(cause));
      setState({ status: 'failed', fileName, error });
    });
  }

  async function pickFile(pickerSignal: AbortSignal): Promise<void> {
    setState({ status: 'picking' });
    const document = await documents.pickDocument();
    if (pickerSignal.aborted) return document?.deleteCopy();
    if (!document) return setState({ status: 'idle' });
    await runOperation(document.name, async (signal) => {
      const file = await readGpxFile(document, startStep('reading', document.name, signal)).finally(
        document.deleteCopy,
      );
      if (file.tracks.length > 1) setState({ status: 'choosing', file });
      else await openTrack(file, file.tracks[0] ?? null, signal);
    });
  }

  return {
    state,
    pickFile: () => void runOperation(null, pickFile),
    chooseTrack: (file, track) =>
      void runOperation(file.fileName, (signal) => openTrack(file, track, signal)),
    cancel() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
