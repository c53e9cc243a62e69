// A table for wide windows. Its lines stand alone, so that a list can draw only those in view.
// `columns` are {name, style}, and a line's `cells` are keyed by those names.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {colors, radius, space} from '../../theme';

export function TableLine({
  columns,
  cells,
  Frame = View,
  style,
  ...frameProps
}) {
  return (
    <Frame style={[styles.line, style]} {...frameProps}>
      {columns.map(column => (
        <View key={column.name} style={column.style}>
          {cells[column.name]}
        </View>
      ))}
    </Frame>
  );
}

/** Each column is headed by its name's entry under the locale key `words`. */
export function TableHead({columns, words}) {
  const {t} = useTranslation();
  const titleOf = name => (
    <Text variant="caption" bold>
      {t(`${words}.${name}`)}
    </Text>
  );
  const cells = Object.fromEntries(
    columns.map(({name}) => [name, titleOf(name)]),
  );
  return <TableLine columns={columns} cells={cells} style={styles.head} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  head: {
    paddingVertical: space.sm,
    borderTopLeftRadius: radius.row,
    borderTopRightRadius: radius.row,
    backgroundColor: colors.accent,
  },
});
