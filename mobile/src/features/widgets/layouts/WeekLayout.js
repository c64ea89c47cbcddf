import { Colors, Space } from '../../../theme/theme';
import { MAX_ROWS } from '../widgetWeek';
import { FILL, lineHeightOf, WidgetType } from './kit';

const ONE_LINE_ROW = 26;
const NOTED_ROW = 32;
const TWO_LINE_ROW = 36;
const TALLEST_ROW = 56;
const TIME_BESIDE_TITLE_FROM = 320;

const Row = ({ kit: { ListItem, Line, Stack, Text }, row, height, teamWidth, isNarrow }) => (
  <ListItem link={row.link} label={row.label} height={height}>
    <Text text={row.day} type={{ ...WidgetType.day, width: 52 }} color={Colors.gold} />
    <Stack style={{ ...styles.stripe, backgroundColor: row.stripe }} />
    <Text text={row.team} type={{ ...WidgetType.monogram, width: teamWidth }} color={Colors.text} />
    <Stack style={FILL}>
      <Line>
        <Stack style={FILL}>
          <Text text={row.title} type={WidgetType.row} color={Colors.text} />
        </Stack>
        {!isNarrow && <Text text={row.time} type={styles.time} color={Colors.textMuted} />}
      </Line>
      {row.note && <Text text={row.note} type={styles.under} color={Colors.warning} />}
      {isNarrow && !row.note && (
        <Text text={row.time} type={styles.under} color={Colors.textMuted} />
      )}
    </Stack>
  </ListItem>
);

const WeekLayout = ({ kit, week, width, height }) => {
  const { Frame, Line, Stack, Text, List } = kit;
  const { paddingTop, paddingBottom } = styles.frame;

  const isNarrow = width < TIME_BESIDE_TITLE_FROM;
  const wideRow = week.rows.some(({ note }) => note) ? NOTED_ROW : ONE_LINE_ROW;
  const shortestRow = isNarrow ? TWO_LINE_ROW : wideRow;
  const listHeight = height - paddingTop - lineHeightOf(WidgetType.detail) - paddingBottom;
  const fitting = Math.min(Math.max(Math.floor(listHeight / shortestRow), 1), MAX_ROWS);
  const rows = week.rows.filter(({ rank }) => rank < fitting);
  const rowProps = {
    kit,
    isNarrow,
    height: Math.min(Math.max(Math.floor(listHeight / fitting), shortestRow), TALLEST_ROW),
    teamWidth: 12 * Math.max(3, ...rows.map(({ team }) => team.length)),
  };

  return (
    <Frame link={week.link} label={week.label} style={styles.frame}>
      <Line>
        <Stack style={FILL}>
          <Text text={week.heading} type={WidgetType.eyebrow} color={Colors.gold} />
        </Stack>
        <Text text={week.more[rows.length - 1]} type={WidgetType.detail} color={Colors.textMuted} />
      </Line>
      <List>
        {rows.map((row) => (
          <Row key={row.rank} row={row} {...rowProps} />
        ))}
      </List>
    </Frame>
  );
};

const styles = {
  frame: { paddingTop: Space.md, paddingBottom: Space.sm, paddingHorizontal: Space.md + Space.xxs },
  stripe: { width: 4, height: 18, marginRight: Space.sm, borderRadius: 2 },
  under: { ...WidgetType.note, marginTop: -Space.xxs },
  time: { ...WidgetType.detail, marginLeft: Space.sm },
};

export default WeekLayout;
