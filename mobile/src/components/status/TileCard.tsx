import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../theme';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Overline } from '../ui/Overline';

const LARGE_TEXT_COLUMNS = 2;

interface Props {
  title?: string;
  columns: number;
  children: ReactElement[];
}

/** Tiles side by side, with rules between them. */
export function TileCard({ title, columns, children: tiles }: Props) {
  const across = useLayout().largeText ? LARGE_TEXT_COLUMNS : columns;
  const rows = Array.from({ length: Math.ceil(tiles.length / across) }, (_, row) =>
    tiles.slice(row * across, (row + 1) * across),
  );
  return (
    <Card flush>
      {title !== undefined && (
        <Overline role="heading" aria-level={2} style={styles.title}>
          {title}
        </Overline>
      )}
      {rows.map((row, rowIndex) => (
        <Fragment key={rowIndex}>
          {rowIndex > 0 && <Divider inset />}
          <View style={styles.row}>
            {row.map((tile, index) => (
              <Fragment key={index}>
                {index > 0 && <View style={styles.rule} />}
                {tile}
              </Fragment>
            ))}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.lg, marginHorizontal: space.xl },
  row: { flexDirection: 'row' },
  rule: { width: 1, marginVertical: space.lg, backgroundColor: colors.border },
});
