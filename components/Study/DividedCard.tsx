import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '@/components/ui/Card';
import { colors } from '@/components/ui/theme';

/** A card with a line between its keyed rows. */
export default function DividedCard({ children }: { children: ReactElement[] }) {
  return (
    <Card>
      {children.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.border },
});
