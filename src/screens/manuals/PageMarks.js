import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext.js';

const HIT_PADDING = 1.5;
const HIT_RADIUS = 3;
const HIT_OPACITY = 0.75;
const CITATION_PADDING = 6;
const CITATION_RADIUS = 6;
const CITATION_FILL_OPACITY = 0.07;
const CITATION_STROKE_WIDTH = 2.5;

function scaleBox(box, size, padding) {
  return {
    x: box.x * size.width - padding,
    y: box.y * size.height - padding,
    width: box.width * size.width + 2 * padding,
    height: box.height * size.height + 2 * padding,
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
