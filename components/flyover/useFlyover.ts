import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useMapPressHandler } from '@/components/ui/useMapPressHandler';
import { FRAME_INTERVAL_MS, planFlyover } from '@/lib/flyover/planFlyover';
import type { Coordinate } from '@/lib/geo/types';
import { useServices } from '@/lib/services/ServicesContext';
import { useIsForeground, useIsOnline } from '@/lib/stores/deviceStore';
import { mapStore } from '@/lib/stores/mapStore';

interface Flyover {
  distanceM: number;
  isPlaying: boolean;
  isFinished: boolean;
  /** With reduced motion the camera never glides; `seekTo` cuts from view to view. */
  isMotionReduced: boolean;
  setIsPaused(isPaused: boolean): void;
  seekTo(distanceM: number): void;
  replay(): void;
}

const ZOOM = 15.2;
/** MapLibre Native allows 60° at most. */
const PITCH_DEG = 58;
/** The time that the camera takes to tilt into the first frame. */
const INITIAL_TRANSITION_MS = 1200;

/** Moves the map's camera and cursor along `path` while mounted. */
export function useFlyover(path: readonly Coordinate[]): Flyover {
  const map = mapStore.getStore(useServices());
  const frames = useMemo(() => planFlyover(path), [path]);
  const isMotionReduced = useReducedMotion();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const [frameIndex, setFrameIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);

  const lastIndex = frames.length - 1;
  const isFinished = frameIndex === lastIndex;
  const isPlaying =
    !isPaused && !isFinished && !isMotionReduced && isOnline && isForeground && isFocused;
  const frameDurationMs = frameIndex === 0 ? INITIAL_TRANSITION_MS : FRAME_INTERVAL_MS;

  useEffect(() => {
    const { position, center, bearingDeg } = frames[frameIndex];
    map.getState().setCursor(position);
    map.getState().moveCamera({
      type: 'center',
      center,
      bearingDeg,
      zoom: ZOOM,
      pitchDeg: PITCH_DEG,
      durationMs: isMotionReduced ? 0 : frameDurationMs,
      easing: frameIndex === 0 ? 'ease' : 'linear',
    });
  }, [map, frames, frameIndex, frameDurationMs, isMotionReduced]);

  useEffect(() => {
    if (!isPlaying) return;
    const interval = setInterval(
      () => setFrameIndex((index) => Math.min(index + 1, lastIndex)),
      frameDurationMs,
    );
    return () => clearInterval(interval);
  }, [isPlaying, lastIndex, frameDurationMs]);

  useEffect(() => {
    return function resetCamera() {
      const { cursor, setCursor, moveCamera } = map.getState();
      setCursor(null);
      moveCamera({ type: 'center', center: cursor ?? path[0], bearingDeg: 0, pitchDeg: 0 });
    };
  }, [map, path]);

  useMapPressHandler(useCallback(() => setIsPaused(true), []));

  return {
    distanceM: frames[frameIndex].distanceM,
    isPlaying,
    isFinished,
    isMotionReduced,
    setIsPaused,
    seekTo(distanceM) {
      const index = frames.findIndex((frame) => frame.distanceM >= distanceM);
      setFrameIndex(index === -1 ? lastIndex : index);
    },
    replay() {
      setFrameIndex(0);
      setIsPaused(false);
    },
  };
}
