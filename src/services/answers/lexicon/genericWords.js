import { createTermTest } from './termSets.js';

// Actions, measures and nouns that go with almost any subject. A passage that has only these does not answer,
// and one that words them differently may.
export const isGenericTerm = createTermTest({
  en: `activate add adjust button cancel change check choose clean connect deactivate disable empty enable fill
    increase insert install mode off open operate press push program programme reduce refill remove replace rid run see select
    set setting start stop switch turn view big biggest highest largest lowest smallest deep hard heavy high large maximum max minimum tall wide`,
  de: `aktivieren ändern anschließen ausschalten deaktivieren einschalten einsetzen einstellen entfernen füllen
    funktion modus öffnen programm prüfen reinigen starten stellen taste verbinden wählen wechseln
    breit groß hoch maximal minimal höchste niedrigste schwer`,
  fr: `activer ajouter allumer annuler arrêter bouton changer choisir connecter couper démarrer désactiver enlever
    éteindre fonction installer lancer mode modifier nettoyer ouvrir programme régler remplacer remplir retirer
    vérifier vider maximum minimum`,
});
