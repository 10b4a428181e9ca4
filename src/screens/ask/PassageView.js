import { StyleSheet, View } from 'react-native';
import { CitationCard } from '../../components/chat/CitationCard.js';
import { CodeTile } from '../../components/chat/CodeTile.js';
import { TextBlock, TextDirection } from '../../components/chat/TextBlock.js';
import { StyledText } from '../../components/common/StyledText.js';
import { SPACING } from '../../styles/tokens.js';

// The meaning of a code can be a whole sentence, which is too heavy in the title style.
const MAX_TITLE_LENGTH = 60;

/** One passage: where it comes from (`label`), its code and heading, its text and its citations. */
export function PassageView({ passage, label, manuals }) {
  const { code, heading, blocks, citations, language } = passage;
  return (
    <View style={styles.passage}>
      <View style={styles.header}>
        {code && <CodeTile code={code} />}
        <View style={styles.titles}>
          <StyledText variant="caption" color="textSecondary">
            {label}
          </StyledText>
          {heading ? (
            <StyledText
              selectable
              variant={heading.length > MAX_TITLE_LENGTH ? 'button' : 'section'}
              language={language}
            >
              {heading}
            </StyledText>
          ) : null}
        </View>
      </View>
      {blocks.length > 0 && (
        <TextDirection language={language} style={styles.blocks}>
          {blocks.map((block, index) => (
            <TextBlock key={index} {...block} language={language} />
          ))}
        </TextDirection>
      )}
      {citations.map((citation, index) => (
        <CitationCard
          key={index}
          citation={citation}
          manual={manuals.find((manual) => manual.id === citation.manualId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { gap: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  titles: { flex: 1, alignItems: 'flex-start' },
  blocks: { gap: SPACING.small },
});
