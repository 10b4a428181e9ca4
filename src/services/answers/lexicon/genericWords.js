import { extractTerms } from '../../indexing/terms/extractTerms.js';

// Actions, measures and nouns that go with almost any subject. A passage that has only these does not answer,
// and one that words them differently may.
const GENERIC_TEXTS = {
  en: `activate add adjust button cancel change check choose clean connect deactivate disable empty enable fill
    increase insert install mode off open operate press push program programme reduce refill remove replace rid run see select
    set setting start stop switch turn view big deep hard heavy high large maximum max minimum tall wide`,
  de: `aktivieren ändern anschließen ausschalten deaktivieren einschalten einsetzen einstellen entfernen füllen
    funktion modus öffnen programm prüfen reinigen starten stellen taste verbinden wählen wechseln
    breit groß hoch maximal schwer`,
  fr: `activer ajouter allumer annuler arrêter bouton changer choisir connecter couper démarrer désactiver enlever
    éteindre fonction installer lancer mode modifier nettoyer ouvrir programme régler remplacer remplir retirer
    vérifier vider maximum`,
};

const genericTerms = new Map();

export function isGenericTerm(term, language) {
  if (!genericTerms.has(language))
    genericTerms.set(language, new Set(extractTerms(GENERIC_TEXTS[language] ?? '', language)));
  return genericTerms.get(language).has(term);
}
