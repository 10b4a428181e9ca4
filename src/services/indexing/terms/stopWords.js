import { splitWords } from './splitWords.js';

// Function words only. Published stop lists also drop words that carry meaning in a manual:
// "on", "off", "ein", "aus", "back", "time", "light", "Uhr", and negations.
const STOP_WORD_TEXTS = {
  en: `a about also am an and any are as at be because been being both but by can could d did do does doing each
    either for from had has have having he her here his how i if im in into is it its itself ive just ll m may me
    might mine must my myself of onto or our please re s shall she should so some such than that the their them
    thats then there theres these they this those to us ve very was we were what whats when where whether which while who
    whom whose why will with would you your yours yourself`,
  de: `aber als also am an auch auf bei beim bin bis bitte da dabei dafür damit dann daran darauf darin davon dazu darf das dass dem den denn der des die
    dies diese diesem diesen dieser dieses doch du durch dürfen eine einem einen einer eines er es etwas für hab
    habe haben hat ich ihm ihn ihnen ihr ihre ihrem ihren ihrer ihres im in ins ist ja kann können könnte man mein
    meine meinem meinen meiner meines mich mir mit muss müssen ob oder sehr sein seine sich sie sind so soll sollen
    sollte sollten sowie um und uns unser unsere vom von wann war warum was weil welche welchem welchen welcher
    welches wenn wer werden weshalb wie wieso wir wird wo wofür woher wohin womit woran wozu wurde wurden zu zum zur`,
  fr: `a afin ai alors au aussi aux avec avez avoir c ça car ce ceci cela celle celui ces cet cette combien comment d
    dans de des devez doit doivent dois donc dont du elle elles en est et étaient était être eux faut il ils j je l
    la laquelle le lequel les leur leurs lorsqu lorsque lui m ma mais me mes moi mon n ne nos notre nous on ont ou
    par peut peuvent peux pour pourquoi pouvez puis qu quand que quel quelle quelles quels qui quoi s sa se sera ses
    si soit son sont suis sur t très tu un une veuillez vos votre vous y`,
  es: `a al como con cual cuál cuando de debe debo del donde el ella en es esta este esto hay la las le lo los me mi
    mis o para pero por puede puedo que se si son su sus un una unas unos y`,
  it: `a al alla che come con cosa da dal dei del della devo di dove e gli i il in l la le lo mia mio nel nella o per
    perché posso può qual quale quando se si sono su un una uno`,
  nl: `aan als bij dat de deze die dit door een en er het hoe ik in is je kan kunt met mijn moet naar of om op te u uw
    van voor waar waarom wanneer wat welke wordt worden zijn`,
  pt: `a ao as com como da das de devo do dos e em meu minha na nas no nos o onde os ou para pode por posso qual
    quando que se seu sua um uma`,
  ar: 'أن أو أين إذا إلى التي الذي على عن في كيف لماذا ما ماذا متى مع من هذا هذه هل هو هي يتم يجب يمكن يمكنني',
};

const NEGATION_TEXTS = {
  en: `not no cannot cant wont dont doesnt didnt isnt arent wasnt hasnt havent wouldnt shouldnt couldnt mustnt
    never unable`,
  de: 'nicht kein keine keinen keinem keiner nie niemals',
  fr: 'pas aucun aucune jamais',
};

function createWordSets(textsByLanguage) {
  return new Map(
    Object.entries(textsByLanguage).map(([language, text]) => [language, new Set(splitWords(text))]),
  );
}

const STOP_WORDS = createWordSets(STOP_WORD_TEXTS);
const NEGATIONS = createWordSets(NEGATION_TEXTS);

export function isStopWord(word, language) {
  return STOP_WORDS.get(language)?.has(word) ?? false;
}

export function isNegation(word, language) {
  return NEGATIONS.get(language)?.has(word) ?? false;
}
