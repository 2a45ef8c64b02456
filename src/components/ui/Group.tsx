import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card, Divider } from './Card';

export function GroupTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText
      variant="capitals"
      color="secondary"
      role="heading"
      aria-level={2}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

/** A card of rows with a line between them. */
export function Group({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <>
      {!!title && <GroupTitle title={title} />}
      <Card variant="rows">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
