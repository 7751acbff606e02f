import { useLocalSearchParams } from 'expo-router';
import { useCallback, useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWaypointNames } from '@/components/measure/useWaypointNames';
import { WaypointPicker } from '@/components/measure/WaypointPicker';
import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { usePark } from '@/components/ui/usePark';
import { findPoi } from '@/lib/park/findPoi';
import { getPoiWaypoint } from '@/lib/routing/getPoiWaypoint';
import { LOOP_STEPS, loopWizardStore } from '@/lib/stores/loopWizardStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { AnswerButtons } from './AnswerButtons';
import { FeatureStep } from './FeatureStep';
import { ResultsStep } from './ResultsStep';
import { StepHeading } from './StepHeading';
import { TimeStep } from './TimeStep';

/** Asks one question a step. A `poiId` parameter answers the first. */
export function LoopWizard(): ReactElement {
  const { t } = useTranslation('loops');
  const { getWaypointName } = useWaypointNames();
  const { step, start, updateWizard } = useAppStore(loopWizardStore, (state) => state);
  const startPoi = findPoi(usePark(), useLocalSearchParams<{ poiId?: string }>().poiId ?? '');

  useLayoutEffect(() => {
    if (startPoi) updateWizard({ start: getPoiWaypoint(startPoi), step: 'time' });
  }, [startPoi, updateWizard]);

  const stepIndex = LOOP_STEPS.indexOf(step);
  const showNextStep = (): void => updateWizard({ step: LOOP_STEPS[stepIndex + 1] });
  // From the results, back leaves the screen: the answers have buttons of their own there.
  const hasPreviousStep = step !== 'start' && step !== 'results';
  const goBack = useCallback(() => {
    if (hasPreviousStep) updateWizard({ step: LOOP_STEPS[stepIndex - 1] });
    else navigateBack();
    return true;
  }, [hasPreviousStep, stepIndex, updateWizard]);
  useAndroidBack(goBack);

  if (step === 'start' || start === null) {
    return (
      <Screen
        title={t('title')}
        isScrollable={false}
        actions={
          start && (
            <Button
              label={t('continueFrom', { start: getWaypointName(start) })}
              onPress={showNextStep}
            />
          )
        }
      >
        <WaypointPicker
          header={<StepHeading step="start" />}
          onPick={(waypoint) => updateWizard({ start: waypoint, step: 'time' })}
        />
      </Screen>
    );
  }

  const startName = getWaypointName(start);
  if (step === 'results') {
    return (
      <Screen key={step} title={t('resultsTitle')}>
        <AnswerButtons startName={startName} />
        <ResultsStep start={start} />
      </Screen>
    );
  }

  return (
    <Screen
      key={step}
      title={t('title')}
      onBack={goBack}
      actions={
        <Button label={t(step === 'time' ? 'continue' : 'findLoops')} onPress={showNextStep} />
      }
    >
      {step === 'time' ? <TimeStep startName={startName} /> : <FeatureStep />}
    </Screen>
  );
}
