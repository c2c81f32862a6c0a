import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

interface RowGroupProps {
  children: ReactNode;
  title?: string;
  footer?: string;
}

export function RowGroup({ children, title, footer }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <Text
          role="heading"
          variant="captionStrong"
          color="foregroundSecondary"
          style={styles.note}
        >
          {title}
        </Text>
      ) : null}
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" color="foregroundSecondary" style={styles.note}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.lg },
});
