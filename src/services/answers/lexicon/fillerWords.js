import { splitWords } from '../../indexing/terms/splitWords.js';

// Words that frame a question without naming its subject. They help a little in ranking,
// and a passage that lacks them still covers the question.
const FILLER_TEXTS = {
  en: `able about actually advice after again ago all almost already although always anymore anyone anything anyway
    anywhere appliance around available away back bad badly before best better bit came cause causes come comes
    coming completely constantly correct correctly crazy day describe details device different do done down during
    easiest easily easy else enough even ever every everything everywhere exactly explain far feature features few
    find fine fix function get gets getting give gives go goes going gone good got happen happened happening happens
    hello help hey hi idea ideal information instructions issue issues keep keeps kept kind know last lately learn
    let like little long look looks lot lots loads machine made make makes making manual many matter maybe mean
    meaning means method more morning most much need needed needs normal now often ok okay on once one only option
    options other ought out over own possible pretty problem problems procedure process product proper properly
    purpose put quite rather really reason recommend recommended resolve right said same say says seem seems simply
    since solve someone something sometimes somewhere sort step steps still stuff suddenly supposed sure take takes
    tell terrible thank thanks thing things think though through time today too totally tried try trying unit until
    up use used uses using usually various want wanted wants way ways weird well whenever whole without work works
    error errors instruct troubleshoot wrong yesterday yet ages bloody damn gonna hard he her home house mad mine nothing old pls afterwards stay stays stayed under underneath u wanna wat wht wich
    two three four five six seven eight nine ten twelve fifteen twenty thirty forty fifty sixty couple several
    husband wife partner son daughter mum mom dad mother father grandma grandpa friend friends guest guests neighbour
    neighbor landlord sit sits sitting sat`,
  de: `aber ab alle alles andauernd anleitung aus bedeutet bedeutung bekomme bekommen benutze benutzen besten brauche
    braucht danke dauernd denn drin ein eigentlich einfach empfohlen erst funktioniert ganz gar geht genau gerade gerät
    gibt gleich gut hallo heißt her heute hier hilfe hin immer irgendwie jetzt komisch komme kommen kommt kriege lange
    lässt los mache machen macht mal maschine mehr möchte möglich nach noch normal nun nur oft ohne passiert plötzlich
    problem ran raus rein richtig schon seit ständig total trotzdem tue tun über überhaupt unter verwende verwenden viel
    viele vor bleibt lassen nichts passen passt wieder will wirklich
    zwei drei vier fünf sechs sieben acht neun zehn zwölf zwanzig dreißig paar mehrere
    frau mann sohn tochter mutter vater oma opa freund freundin gäste nachbar vermieter`,
  fr: `aide appareil après arrive arriver assez avant beaucoup besoin bien bizarre bon bonjour bonne chaque chose comme
    complètement conseillé correctement corriger dedans déjà depuis dessus dirait dire encore faire fais faisant fait
    façon fois font fréquence idéal idéale jai juste machine maintenant meilleur meilleure même merci mieux partout grave petit petite met mets mettre
    normal notice obtenir passe pendant peu plein plus possible pourtant problème recommandé recommandée reste rien
    sais sans savoir sert signifie sort sortent sous souvent temps toujours tous tout toute toutes trop trouve trouver truc
    utilise utiliser va vais veut veux voudrais vraiment
    deux trois quatre cinq six sept huit dix douze quinze vingt trente quelques plusieurs
    femme mari fille mère père mamie papi ami amie invités voisin voisine propriétaire`,
  es: 'aparato hacer hago máquina mucho muy necesito quiero significa usar',
  it: 'apparecchio faccio fare macchina molto significa usare voglio',
};

const FILLER_WORDS = new Map(
  Object.entries(FILLER_TEXTS).map(([language, text]) => [language, new Set(splitWords(text))]),
);

export function isFillerWord(word, language) {
  return FILLER_WORDS.get(language)?.has(word) ?? false;
}
