// Draws an Android widget tree with CSS, following LinearLayout and TextView.
import { FONT_PADDING } from '@firstfans/mobile/src/features/widgets/android/androidKit';

const CENTER_HORIZONTAL = { mask: 0x07, value: 0x01 };
const CENTER_VERTICAL = { mask: 0x70, value: 0x10 };

const cssColor = (argb) => (argb?.length === 9 ? `#${argb.slice(3)}${argb.slice(1, 3)}` : argb);
const cssLength = (length) => (length === 'match_parent' ? '100%' : length);
const cssSides = (sides) =>
  sides && `${sides.top}px ${sides.right}px ${sides.bottom}px ${sides.left}px`;

const boxStyle = ({ backgroundGradient: gradient, borderWidth, borderColor, ...props }) => ({
  boxSizing: 'border-box',
  flex: `${props.weight ?? 0} ${props.height === 'match_parent' ? 1 : 0} auto`,
  width: cssLength(props.width),
  height: cssLength(props.height),
  maxWidth: '100%',
  minWidth: 0,
  minHeight: 0,
  margin: cssSides(props.margin),
  padding: cssSides(props.padding),
  border: borderWidth && `${borderWidth.top}px solid ${cssColor(borderColor.top)}`,
  borderRadius: props.borderRadius?.topLeft,
  background: gradient
    ? `linear-gradient(to bottom right, ${gradient.from}, ${gradient.to})`
    : cssColor(props.backgroundColor),
});

const layoutStyle = ({ orientation, gravity }) => {
  const [across, down] = [CENTER_HORIZONTAL, CENTER_VERTICAL].map(({ mask, value }) =>
    (gravity & mask) === value ? 'center' : 'flex-start',
  );
  return orientation === 'HORIZONTAL'
    ? { display: 'flex', flexDirection: 'row', justifyContent: across, alignItems: down }
    : { display: 'flex', flexDirection: 'column', justifyContent: down, alignItems: across };
};

const linesStyle = (maxLines = 1) =>
  maxLines === 1
    ? { whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
    : { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: maxLines };

const TextView = ({ text, maxLines, fontFamily, fontSize, letterSpacing, color, ...props }) => (
  <div style={{ ...boxStyle(props), padding: `0 0 ${FONT_PADDING * fontSize}px` }}>
    <div
      style={{
        ...linesStyle(maxLines),
        minHeight: '1lh',
        overflow: 'hidden',
        overflowWrap: 'anywhere',
        font: `${fontSize}px/1.26 ${fontFamily}`,
        letterSpacing,
        color: cssColor(color),
      }}
    >
      {text}
    </div>
  </div>
);

const AndroidView = ({ tree: { type, props, children }, onOpen }) => {
  if (type === 'TextWidget') return <TextView {...props} />;
  // As on Android, a tap target lies over what it stands for, and a list lies over that.
  const layer = { position: 'relative', zIndex: type === 'ListWidget' ? 1 : undefined };
  return (
    <div style={{ ...boxStyle(props), ...layoutStyle(props), ...layer }}>
      {children.map((child, index) => (
        <AndroidView key={index} tree={child} onOpen={onOpen} />
      ))}
      {props.clickAction === 'OPEN_URI' && (
        <button
          onClick={() => onOpen(props.clickActionData.uri)}
          aria-label={props.accessibilityLabel}
          style={{ position: 'absolute', inset: 0, opacity: 0, cursor: 'pointer' }}
        />
      )}
    </div>
  );
};

export default AndroidView;
