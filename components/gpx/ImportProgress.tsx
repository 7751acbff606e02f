import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/lib/theme/layout';

interface ImportProgressProps {
  status: 'reading' | 'matching';
  fileName: string;
  percentage: number;
}

export function ImportProgress({
  status,
  fileName,
  percentage,
}: ImportProgressProps): ReactElement {
  const { t } = useTranslation('gpx');
  const label = t(`progress.${status}`);
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="document-outline" />}
        title={fileName}
        subtitle={label}
        value={t('progress.percentage', { percentage })}
      />
      <View style={styles.bar}>
        <ProgressBar fraction={percentage / 100} label={label} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
