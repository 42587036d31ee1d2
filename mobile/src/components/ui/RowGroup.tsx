import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { space } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Note } from './Note';
import { Overline } from './Overline';

interface Props {
  title?: string;
  note?: string;
  error?: string;
  role?: Role;
  children: ReactNode;
}

/** Rows in one card, with a rule between each two. */
export function RowGroup({ title, note, error, role = 'group', children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Overline role="heading" aria-level={2} style={styles.title}>
          {title}
        </Overline>
      )}
      <Card flush role={role} aria-label={title}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset />}
            {row}
          </Fragment>
        ))}
      </Card>
      {error !== undefined && <Note tone="error" text={error} />}
      {note !== undefined && <Note text={note} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  title: { marginTop: space.md, marginLeft: space.xs },
});
