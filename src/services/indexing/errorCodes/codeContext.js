// Words that show that a text is about faults or about the display, in English, German and French.

export const FAULT_TOPIC_PATTERN =
  /error|fault(?<!default)|trouble|malfunction|problem|alarm|diagnos|failure|what to do|not working|fehler|störung|was tun|erreur|panne(?!au|l)|dépannage|défaut(?<!par défaut)|anomalie|problème|dysfonction|que faire/i;
export const CODE_TOPIC_PATTERN =
  /^[\d. ]*codes?$|(?:error|fault|alarm|failure|malfunction|trouble|information|display|status|diagnostic|check|service|protection|warning)s? ?(?:codes?|mess|num|no\b|displ|indic)|(?:fehler|störungs|informations|anzeige)-?(?:code|meldung|nummer|anzeige|nr)|(?:codes?|messages?) (?:d.|de )?(?:erreur|information|défaut|panne|alarme)|(?:information|messages?) (?:on|in) the display|(?:hinweise|meldungen) im (?:display|anzeigefeld)|affichage de code/i;
export const DISPLAY_CUE_PATTERN =
  /display|(?<=\d["”“»’]? ?)(?:means?\b|bedeutet|signifie)|\bshow(?:s|n|ing)?\b|appear|flash|blink|is lit|lights up|\bcodes?\b|error|message|anzeige|angezeigt|erscheint|leuchtet|\bzeigt|fehler|meldung|affich|appara[iî]|clignot|erreur/i;
export const FAULT_SYMPTOM_PATTERN =
  /sensor|fail|error|fault|block|clog|leak|overheat|overflow|protection|abnormal|defect|circuit|service|not |fühler|fehler|defekt|verstopft|kundendienst|nicht |capteur|sonde|erreur|défaut|bouch|après-vente|pas /i;
export const EXPLANATION_LABEL_PATTERN =
  /^(?:(?:possible |probable |mögliche )?(?:causes?|reasons?|ursachen?)|meaning|defin\w+|description|solutions?|remed\w+|actions?|what to do|bedeutung|abhilfe|lösung|behebung|maßnahmen?|signification|remèdes?)\s*(?::|$)/i;
