import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext.js';

const HIT_PADDING = { x: 1.5, y: 1 };
const HIT_RADIUS = 3;
const HIT_OPACITY = 0.75;
// More vertical padding would put the stroke through the neighbouring lines of small print.
const CITATION_PADDING = { x: 6, y: 3 };
const CITATION_RADIUS = 4;
const CITATION_FILL_OPACITY = 0.1;
const CITATION_STROKE_WIDTH = 1.5;

function scaleBox(box, size, padding) {
  return {
    x: box.x * size.width - padding.x,
    y: box.y * size.height - padding.y,
    width: box.width * size.width + 2 * padding.x,
    height: box.height * size.height + 2 * padding.y,
  };
}

/** Draws search hits and a citation's outline over a page. SVG coordinates are not mirrored right to left. */
export function PageMarks({ size, hitBoxes, currentHitIndex, citationBox }) {
  const palette = usePalette();
  if (hitBoxes.length === 0 && !citationBox) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.marks]}>
      <Svg width={size.width} height={size.height}>
        {hitBoxes.flatMap((boxes, hitIndex) =>
          boxes.map((box, boxIndex) => (
            <Rect
              key={`${hitIndex}/${boxIndex}`}
              testID={hitIndex === currentHitIndex ? 'current-hit' : 'hit'}
              {...scaleBox(box, size, HIT_PADDING)}
              rx={HIT_RADIUS}
              fill={hitIndex === currentHitIndex ? palette.currentSearchHit : palette.searchHit}
              fillOpacity={HIT_OPACITY}
              stroke={hitIndex === currentHitIndex ? palette.accentFill : 'none'}
            />
          )),
        )}
        {citationBox && (
          <Rect
            {...scaleBox(citationBox, size, CITATION_PADDING)}
            rx={CITATION_RADIUS}
            fill={palette.accentFill}
            fillOpacity={CITATION_FILL_OPACITY}
            stroke={palette.accentFill}
            strokeWidth={CITATION_STROKE_WIDTH}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { mixBlendMode: 'multiply' },
});
