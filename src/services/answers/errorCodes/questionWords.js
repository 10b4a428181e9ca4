// The words around a code in a question, folded as foldText folds them.

const WORDS_BY_LANGUAGE = {
  en: {
    fault: 'error errors eror errror erorr code codes fault faults faultcode errorcode alarm',
    display:
      'display displays displayed displaying show shows showing shown showed flash flashes flashing blink blinks blinking says saying reads reading screen message appears appeared mean means meaning stand',
    filler:
      'what whats does do did is it its s the a an my this that on in at of for with and or i m am me we have has got get gets getting keep keeps see seeing there why how to can should fix clear reset solve help please up comes came number no now just again panel machine appliance unit washer washing dishwasher dryer oven fridge freezer microwave boiler if as be so he',
  },
  de: {
    fault: 'fehler fehlercode fehlermeldung fehlernummer storung storungscode storcode',
    display:
      'anzeige angezeigt zeigt blinkt leuchtet erscheint steht meldet meldung bedeutet bedeutung heisst',
    filler:
      'was ist der die das den dem ein eine mein meine meiner im auf bei beim und oder ich es er sie tun wie kann beheben bitte nummer nr gerat maschine waschmaschine spulmaschine geschirrspuler trockner backofen kuhlschrank mikrowelle',
  },
  fr: {
    fault: 'erreur erreurs defaut panne alarme',
    display: 'affiche affichage afficheur ecran clignote indique apparait signifie signification dire',
    filler:
      'que qu quoi est ce c ca cela veut le la les l un une de d du des mon ma sur et ou il elle j ai je se ne faire comment pourquoi numero en au appareil lave linge vaisselle four frigo',
  },
  es: { fault: 'codigo fallo averia', display: 'significa muestra pantalla aparece', filler: 'el mi' },
  ar: { fault: 'خطا الخطا رمز كود عطل', display: 'معني معنى يعني يظهر الشاشة', filler: 'ما ماذا علي على' },
};

/** Maps a word to { role: 'fault' | 'display' | 'filler', language }. */
export const QUESTION_WORDS = new Map(
  Object.entries(WORDS_BY_LANGUAGE).flatMap(([language, wordsByRole]) =>
    Object.entries(wordsByRole).flatMap(([role, words]) =>
      words.split(' ').map((word) => [word, { role, language }]),
    ),
  ),
);

export const UNIT_PATTERN =
  /^(?:°|%|degrees?|grad|degres?|min\w*|sec\w*|sek\w*|hours?|stunden?|heures?|days?|tage?n?|jours?|times?|mal|fois|kg|rpm|watts?|volts?|lit(?:er|re)s?|bars?|cups?|beeps?|lights?|lines?|dashes|blinks|flashes)$/;
// "Error E5" is a fault; a "QR code" or a "PIN code" is not.
export const OTHER_CODE_PATTERN = /^(?:qr|pin|zip|bar|key|ir|tv|wps|led|lcd|usb|app|off|red)$/;
// Lamp sockets, keys and models have names like E14 and F1.
export const PART_PATTERN =
  /^(?:bulbs?|lamps?|lampe|ampoule|sockets?|fassung|buttons?|keys?|taste|touche|bouton|model[le]?|fuel|petrol|benzin)$/;
