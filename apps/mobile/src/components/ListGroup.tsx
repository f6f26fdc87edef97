import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function ListGroup({ title, footnote, children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[styles.group, Boolean(title) && styles.titledGroup]}>
      {title ? <SectionHeader title={title} /> : null}
      <Card isPadded={false} style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  titledGroup: { marginTop: spacing.xs },
  card: { borderRadius: radii.lg, paddingHorizontal: 14 },
});
