const NUMBER = String.raw`(?:number|nummer|nr|no|n°|#)`;
const NUMBER_SUFFIX = String.raw`(?:[ .-]*${NUMBER})?`;

// Where several labels start at one offset, the first entry applies. A lower `rank` wins within a field.
// An entry without a field only ends the value before it.
const LABELS = [
  {
    field: null,
    source: String.raw`(?:refrigerant|plug|battery|gas|lamp|fuse)(?: type)?|type de \S+|k[äa]ltemittel(?:typ)?`,
  },
  {
    field: null,
    source: String.raw`made in|hergestellt in|fabriqu[ée] en|date|datum|baujahr|voltage|power|input|pnc|(?:prod|art|m)[ .-]+${NUMBER}|fd(?= ?\d{4}\b)`,
  },
  {
    field: 'serial',
    rank: 0,
    source: String.raw`(?:num[ée]ro|n[o°]\.?) ?(?:de )?s[ée]rie|serial${NUMBER_SUFFIX}`,
  },
  {
    field: 'serial',
    rank: 0,
    source: String.raw`(?:serien|ser|fabrik(?:ations)?|fabr|s)[ .-]*${NUMBER}|s ?/ ?n|s\.n`,
  },
  // The slash of "S/N" is often read as I, l or 1.
  { field: 'serial', rank: 0, source: String.raw`(?:s[il1|]?n|ser)(?= ?[:.#]| [a-z]{0,4}\d)` },
  { field: 'serial', rank: 1, source: String.raw`z[ .-]+nr|^nr(?=[.:])` },
  {
    field: 'model',
    rank: 0,
    source: String.raw`(?:mod[eè]le|modell?|mod(?=[ .:]))(?: name| code)?${NUMBER_SUFFIX}|e[ .-]+nr|m/n`,
  },
  {
    field: 'model',
    rank: 1,
    source: String.raw`r[ée]f(?:[ée]rence|(?=[.:]))(?:[ .]+commerciale)?|type?${NUMBER_SUFFIX}`,
  },
  {
    field: 'brand',
    rank: 0,
    source: String.raw`brand|marke|marque|(?:manufacturer|hersteller|fabricant)(?= ?:)`,
  },
];

const LETTER = '[a-zà-ÿ]';
const LABEL_PATTERN = new RegExp(
  `(?<![a-zà-ÿ0-9-])(?:${LABELS.map((label) => `(${label.source})`).join('|')})(?!${LETTER})`,
  'gi',
);

/** Returns each label in `text` as { field, rank, valueText, endsLine }, where valueText runs up to the next label. */
export function findLabels(text) {
  const matches = [...text.matchAll(LABEL_PATTERN)];
  return matches.map((match, index) => {
    const { field, rank } = LABELS[match.slice(1).findIndex(Boolean)];
    return {
      field,
      rank,
      valueText: text.slice(match.index + match[0].length, matches[index + 1]?.index),
      endsLine: index === matches.length - 1,
    };
  });
}
