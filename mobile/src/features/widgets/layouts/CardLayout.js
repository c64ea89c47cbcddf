import { Colors, Space } from '../../../theme/theme';
import { FILL, lineHeightOf, WidgetType } from './kit';

const PADDING = Space.md;
const BADGE_SIZE = 36;
const TITLE_LETTER_WIDTH = 9;
const NOTE_LETTER_WIDTH = 5.6;
const TITLE_LINE = lineHeightOf(WidgetType.title);

/** Widgets cannot measure text, so the height is dealt out here, the most needed part first. */
const dealOutHeight = (card, width, height) => {
  const linesOf = (text, letterWidth) =>
    Math.ceil((text.length * letterWidth) / (width - 2 * PADDING));
  const notes = (card.notes ?? []).map((text) => ({
    text,
    lines: linesOf(text, NOTE_LETTER_WIDTH),
  }));
  const noteLines = notes.reduce((total, { lines }) => total + lines, 0);

  let left = height - 2 * PADDING - TITLE_LINE - noteLines * lineHeightOf(WidgetType.note);
  const take = (each, wanted = 1) => {
    const taken = Math.max(0, Math.min(wanted, Math.floor(left / each)));
    left -= taken * each;
    return taken;
  };

  // A promo's title may be cut short, but a notice is all title.
  const needed = Math.min(linesOf(card.title, TITLE_LETTER_WIDTH), card.badge ? 2 : Infinity);
  const hasEyebrow = Boolean(card.eyebrow && take(lineHeightOf(WidgetType.eyebrow)));
  const neededLines = 1 + take(TITLE_LINE, needed - 1);
  const hasDetail = Boolean(card.detail && take(lineHeightOf(WidgetType.detail)));
  const hasMarks = Boolean(take(BADGE_SIZE + Space.xs));
  const titleLines = neededLines + take(TITLE_LINE, 2);
  return { notes, hasEyebrow, hasDetail, hasMarks, titleLines };
};

const Badge = ({ kit: { Stack, Text }, badge: { text, color, textColor } }) => (
  <Stack
    style={{
      ...styles.badge,
      width: Math.max(BADGE_SIZE, text.length * 12),
      backgroundColor: color,
    }}
  >
    <Text text={text} type={WidgetType.monogram} color={textColor} />
  </Stack>
);

const CardLayout = ({ kit, card, width, height }) => {
  const { Frame, Line, Stack, Text, Icon } = kit;
  const { notes, hasEyebrow, hasDetail, hasMarks, titleLines } = dealOutHeight(card, width, height);
  return (
    <Frame link={card.link} label={card.label} wash={card.wash} style={styles.frame}>
      {hasMarks && (
        <Line>
          {card.badge && <Badge kit={kit} badge={card.badge} />}
          {card.badge && (
            <Stack style={styles.caption}>
              {card.caption && (
                <Text text={card.caption} type={WidgetType.detail} color={Colors.textSoft} />
              )}
            </Stack>
          )}
          <Icon name={card.icon} size={22} color={Colors.gold} />
        </Line>
      )}
      <Stack style={styles.gap} />
      {hasEyebrow && <Text text={card.eyebrow} type={WidgetType.eyebrow} color={Colors.gold} />}
      <Text text={card.title} type={WidgetType.title} color={Colors.text} lines={titleLines} />
      {hasDetail && <Text text={card.detail} type={WidgetType.detail} color={Colors.textSoft} />}
      {notes.map(({ text, lines }) => (
        <Text key={text} text={text} lines={lines} type={WidgetType.note} color={Colors.warning} />
      ))}
    </Frame>
  );
};

const styles = {
  frame: { padding: PADDING },
  badge: {
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 2,
    borderColor: Colors.ring,
  },
  caption: { ...FILL, paddingLeft: Space.sm },
  gap: { flex: 1, height: 0 },
};

export default CardLayout;
