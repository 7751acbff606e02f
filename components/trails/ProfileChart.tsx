import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { LineChart, type LineChartProps } from 'react-native-chart-kit/v2';

import { useFormatter } from '@/lib/i18n/useFormatter';
import { FONTS } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';
import type { PlotRect } from '@/lib/trails/profilePlot';
import type { Profile, ProfileSample } from '@/lib/trails/sampleProfile';

interface ProfileChartProps {
  profile: Profile;
  width: number;
  height: number;
  onPlotLayout(plot: PlotRect): void;
}

/** A lower chart has room for three elevation labels, and a higher one for four. */
const MIN_FOUR_LABEL_HEIGHT = 110;

/** The chart draws up to six grid lines, which is more than it has room to label. */
function getElevationLabelStepM([lowM, highM]: Profile['elevationDomain'], height: number): number {
  const maxIntervalCount = height < MIN_FOUR_LABEL_HEIGHT ? 2 : 3;
  if (highM - lowM <= maxIntervalCount * 20) return 20;
  return highM - lowM <= 120 ? 40 : 50;
}

export const ProfileChart = memo(function ProfileChart({
  profile,
  width,
  height,
  onPlotLayout,
}: ProfileChartProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();

  const chartOptions = useMemo((): Omit<LineChartProps<ProfileSample>, 'width' | 'height'> => {
    const { samples, tickStepM, lengthM, elevationDomain } = profile;
    const tickLabels = Array.from({ length: Math.floor(lengthM / tickStepM) + 1 }, (_, index) =>
      tickStepM < 500
        ? formatter.formatMetres(index * tickStepM)
        : `${formatter.formatNumber((index * tickStepM) / 1000, tickStepM < 1000 ? 1 : 0)} km`,
    );
    const labelStepM = getElevationLabelStepM(elevationDomain, height);
    return {
      data: samples,
      xKey: 'distanceM',
      series: [
        {
          yKey: 'ele',
          color: colors.accentText,
          strokeWidth: 2,
          area: true,
          areaFill: {
            fromColor: colors.accentFill,
            toColor: colors.accentFill,
            fromOpacity: 0.35,
            toOpacity: 0.03,
          },
        },
      ],
      yDomain: elevationDomain,
      // The chart drops repeated labels, so each label stays only on the first sample of its tick.
      formatXLabel: (distanceM) => tickLabels[Math.floor(Number(distanceM) / tickStepM)],
      formatYLabel: (elevationM) =>
        elevationM % labelStepM === 0 ? formatter.formatMetres(elevationM) : '',
      showDots: false,
      showHorizontalGridLines: true,
      legend: false,
      tooltip: false,
      theme: {
        background: 'transparent',
        plotBackground: 'transparent',
        grid: colors.border,
        axis: colors.border,
        text: colors.textMuted,
        mutedText: colors.textMuted,
        typography: { fontFamily: FONTS.medium, axisLabelSize: 10 },
      },
    };
  }, [profile, height, colors, formatter]);

  // The layout report is the chart's only public account of where it placed the plot.
  const handleLayoutReport = useCallback<
    NonNullable<LineChartProps<ProfileSample>['onLayoutDebug']>
  >(({ rects }) => onPlotLayout(rects.find(({ kind }) => kind === 'plot')!), [onPlotLayout]);

  return (
    <LineChart {...chartOptions} width={width} height={height} onLayoutDebug={handleLayoutReport} />
  );
});
