import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { StateMessage } from '@/components/ui/StateMessage';
import { SPACING } from '@/lib/theme/layout';

export function FullScreenMessage(props: ComponentProps<typeof StateMessage>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StateMessage {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
}));
