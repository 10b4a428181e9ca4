import { StyleSheet, View } from 'react-native';
import { TextBlock, TextDirection } from '../../components/chat/TextBlock.js';
import { Card } from '../../components/common/Card.js';
import { StyledText } from '../../components/common/StyledText.js';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SPACING } from '../../styles/tokens.js';

/** A table is wider than a phone, so each row becomes a card with its cells under their column headers. */
function TableRow({ cells, columnHeaders, language }) {
  const palette = usePalette();
  return (
    <View
      role="group"
      style={[styles.tableRow, { backgroundColor: palette.background, borderColor: palette.outline }]}
    >
      {cells.map(
        (cell, index) =>
          cell !== '' && (
            <View key={index}>
              {columnHeaders?.[index] ? (
                <StyledText variant="pill" color="textSecondary" language={language}>
                  {columnHeaders[index]}
                </StyledText>
              ) : null}
              <StyledText selectable variant={index === 0 ? 'rowTitle' : 'body'} language={language}>
                {cell}
              </StyledText>
            </View>
          ),
      )}
    </View>
  );
}

function getTextBlockType({ type, isWarning }) {
  if (type === 'listItem') return 'step';
  return isWarning ? 'warning' : 'paragraph';
}

/** One block of analyzePageStructure. */
export function PageBlock({ block, language }) {
  if (block.type === 'tableRow') return <TableRow {...block} language={language} />;
  if (block.type !== 'heading')
    return <TextBlock {...block} type={getTextBlockType(block)} language={language} />;
  return (
    <StyledText
      role="heading"
      variant={block.level === 1 ? 'section' : 'rowTitle'}
      color={block.isWarning ? 'statusWarning' : 'textPrimary'}
      language={language}
    >
      {block.text}
    </StyledText>
  );
}

/** A page's blocks on one card. */
export function PageBlocks({ blocks, language }) {
  return (
    <Card>
      <TextDirection language={language} style={styles.blocks}>
        {blocks.map((block, index) => (
          <PageBlock key={index} block={block} language={language} />
        ))}
      </TextDirection>
    </Card>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.gap },
  tableRow: { gap: SPACING.small, padding: SPACING.gap, borderWidth: 1, borderRadius: RADII.tile },
});
