// The words that reverse an instruction, by language. The patterns apply to folded text.

const createPattern = (source) => new RegExp(`\\b(?:${source})\\b`);
const createPairs = (...pairs) => pairs.map((pair) => pair.map(createPattern));

export const POLARITY_RULES = {
  en: {
    negationPattern: createPattern(
      "not|no|never|cannot|\\w+n['’]t|without|avoid\\w*|nor|neither|nothing|refrain|forbidden|prohibited|un(?:safe|suitable)",
    ),
    prohibitionPattern: /(?:^|, )(?:do not|don['’]t|avoid)\b|\b(?:never|must not|should not)\b/,
    conditionPattern: createPattern('if|when|unless|until'),
    oppositePairs: createPairs(
      ['on', 'off'],
      ['before', 'after'],
      ['open\\w*', 'clos\\w+|shut'],
      ['plug\\w*|connect\\w*', 'unplug\\w*|disconnect\\w*'],
      ['lock\\w*', 'unlock\\w*'],
      ['tighten\\w*|screw', 'loosen\\w*|unscrew\\w*'],
      ['hot|warm|boiling', 'cold|cool\\w*'],
      ['wet|damp', 'dry'],
      ['left', 'right'],
      ['(?<!anti.|counter.)clockwise', '(?:anti|counter).?clockwise'],
      ['more|above|over|max\\w*|most', 'less|below|under|min(?:imum)?|least'],
    ),
  },
  de: {
    negationPattern: createPattern('nichts?|kein\\w*|nie|niemals|ohne|weder|vermeid\\w+|verboten|ungeeignet'),
    prohibitionPattern:
      /\b(?:nie|niemals|keinesfalls|auf keinen fall|vermeiden)\b|(?<!wenn |falls )\b(?:sie|darf|durfen)\b[^,]*\b(?:nicht|kein\w*)\b/,
    conditionPattern: createPattern('wenn|falls|sofern|bis|solange'),
    oppositePairs: createPairs(
      ['ein|ein(?:ge|zu)?(?:schalt|steck)\\w+', 'aus|aus(?:ge|zu)?(?:schalt|steck)\\w+'],
      ['vor|bevor|vorher', 'nach|nachdem|danach'],
      ['(?:ge)?offne\\w+|offen', 'schlie\\w+|geschlossen'],
      ['heiss\\w*|warm\\w*', 'kalt\\w*|(?:ab)?(?:ge)?kuhl\\w*'],
      ['nass\\w*|feucht\\w*', 'trocken\\w*'],
      ['links', 'rechts'],
      ['im uhrzeigersinn', 'gegen den uhrzeigersinn'],
      ['mehr|uber|max\\w*|hochstens', 'weniger|unter|mindestens'],
    ),
  },
  fr: {
    negationPattern: createPattern('ne|n|pas|jamais|aucune?|sans|ni|evit\\w+|interdite?'),
    prohibitionPattern: /(?:^|, )(?:ne\b|n['’]|evite[rz])|\b(?:jamais|ne doi(?:t|vent) pas)\b/,
    conditionPattern: createPattern('si|lorsque?|quand|jusqu'),
    oppositePairs: createPairs(
      ['allum\\w+|sous tension', 'etei\\w+|hors tension'],
      ['avant', 'apres'],
      ['ouvr\\w+|ouverte?', 'ferm\\w+'],
      ['branch\\w+', 'debranch\\w+'],
      ['chaude?|tiede', 'froide?|refroidi\\w*'],
      ['humide|mouille\\w*', 'sec|seche'],
      ['gauche', 'droite'],
      ['plus|max\\w*|dessus', 'moins|minim\\w+|dessous'],
    ),
  },
};
