// See synonyms.js for the format.
export const GERMAN_SYNONYMS = `
  einschalten, anschalten, anmachen, anstellen, eingeschaltet, angehen > starten, aktivieren, inbetriebnahme
  ausschalten, abschalten, ausmachen, abstellen, ausgeschaltet, ausgehen > beenden, deaktivieren, stoppen
  außer betrieb nehmen, außer betrieb, außerbetriebnahme, stilllegen > ausschalten, abschalten
  in betrieb nehmen, inbetriebnahme, erstinbetriebnahme > einschalten
  aktivieren > einschalten, einstellen
  deaktivieren, aufheben > ausschalten, entsperren
  starten, beginnen, anfangen, loslegen, anlaufen, anspringen > einschalten, start
  stoppen, anhalten, abbrechen, beenden, unterbrechen, stopp > pause, löschen
  fertig, ende, beendet, abgelaufen
  zurücksetzen, reset, werkseinstellung
  einstellen, stellen, verstellen, ändern, umstellen, anpassen, eingestellt > wählen, einstellung, eingeben
  wählen, auswählen, aussuchen
  wechseln, austauschen, tauschen, ersetzen, auswechseln, erneuern
  entfernen, herausnehmen, rausnehmen, abnehmen, entnehmen, ausbauen, abmachen, loswerden
  einfüllen, füllen, nachfüllen, auffüllen, befüllen > zugeben, dosieren
  einsetzen, einlegen, hineinstellen, reinstellen, hineingeben, reintun > stellen, legen, verwenden
  aufstellen, einbauen, installieren, montieren, installation, montage, einbau, aufstellung
  anschließen, verbinden, anschluss, koppeln
  öffnen, aufmachen, aufgehen, geöffnet, offen
  schließen, zumachen, geschlossen
  benutzen, verwenden, nutzen, gebrauchen, nehmen > geeignet, bedienen
  prüfen, überprüfen, kontrollieren, testen
  funktionieren, gehen, laufen, arbeiten, reagieren > starten, betrieb
  kaputt, defekt, beschädigt > störung, fehler
  störung, fehler, problem, fehlfunktion
  verstopft, blockiert, zugesetzt, verstopfung > verschmutzt
  klemmen, festsitzen, verklemmt > blockiert
  reinigen, putzen, säubern, sauber machen, saubermachen, reinigung, sauber > abwischen, pflege, spülen
  pflege, wartung, instandhaltung > reinigung
  schmutzig, dreckig, verschmutzt, schmutz, dreck, verschmutzung > rückstände, flecken
  flecken, schlieren, streifen, belag, rückstände, reste, ablagerungen
  kalk, verkalkt, kalkablagerung, kesselstein > entkalken, wasserhärte
  entkalken, entkalkung > kalk
  geruch, gerüche, stinken, riechen, gestank, müffeln, muffig
  rauch, qualm, rauchen, qualmen
  funken, blitzen, funkenbildung, lichtbogen
  geräusch, lärm, laut, krach > vibration
  klappern, brummen, quietschen, rattern, pfeifen, summen, knacken > geräusch
  vibrieren, wackeln, rütteln, wandern, vibration, hüpfen > unwucht, ausrichten
  undicht, auslaufen, tropfen, lecken, leck, austreten, pfütze
  nass, feucht, feuchtigkeit > trocken
  kondenswasser, beschlagen, schwitzwasser, kondensation > feuchtigkeit, dampf
  schaum, schäumen, schaumbildung
  piepen, piepsen, piepton, signalton, ton, summer, akustisches signal > signal, alarm
  stumm, lautlos, leise > signalton, lautstärke
  blinken, flackern
  licht, lampe, birne, glühbirne, beleuchtung, leuchte, leuchtmittel
  anzeige, display, bildschirm
  taste, knopf, schalter, drehknopf, regler
  uhr, uhrzeit, tageszeit > zeit
  timer, zeitschaltuhr, kurzzeitwecker, wecker, eieruhr, küchenuhr, kurzzeitmesser
  später, verzögern, startzeitvorwahl, zeitvorwahl, startverzögerung, vorprogrammieren > timer
  kind, kinder, kleinkind, baby > kindersicherung
  kindersicherung, tastensperre, sperre, sperren, verriegelung, verriegeln
  entsperren, entriegeln > kindersicherung, sperre
  programm, modus, betriebsart, funktion
  temperatur, grad, °
  heiß, warm > temperatur, erhitzen
  kalt, kühl, lauwarm > temperatur, nicht warm, nicht heiß
  erwärmen, aufwärmen, erhitzen, warm machen, warmmachen, aufheizen, heizen
  auftauen, abtauen, enteisen, aufgetaut
  gefroren, tiefgekühlt, eingefroren, tiefkühlkost, gefriergut > auftauen
  eis, reif, vereist > abtauen
  kochen, garen, zubereiten
  essen, speisen, lebensmittel, gericht, nahrung, gargut
  geschirr, gefäß, behälter, schüssel, teller, topf
  alufolie, aluminiumfolie, alu, aluminium > metall, folie
  plastik, kunststoff
  drehteller, glasteller > teller
  backofen, ofen, herd, backrohr
  innenraum, garraum, innen
  gehäuse, außen, außenseite
  kochfeld, herdplatte, kochzone, platte
  kühlschrank, kühlgerät, kühlraum
  gefrierfach, gefrierschrank, eisfach, tiefkühler, gefrierraum
  spülmaschine, geschirrspüler
  wäsche, kleidung, klamotten, textilien, kleider
  waschmittel, pulver, seife, reiniger, spülmittel, reinigungsmittel, putzmittel
  schublade, fach, kammer, einspülkasten
  sieb, filter, flusensieb
  abpumpen, ablaufen, abfließen, entleeren, leeren, ablassen > ablauf
  schlauch, leitung, rohr
  dichtung, gummi, manschette
  tank, behälter, wassertank, wasserbehälter
  lüfter, gebläse, ventilator
  stromausfall, netzausfall, stromunterbrechung
  strom, energie, netz > spannung
  verbrauch, stromverbrauch, energieverbrauch, leistungsaufnahme
  watt, leistung > w, leistungsstufe
  kabel, netzkabel, anschlussleitung, stromkabel, netzleitung
  stecker, netzstecker > steckdose
  akku, batterie
  größe, maße, abmessungen, groß > breite, höhe, tiefe
  gewicht, wiegen, schwer > kg
  fassungsvermögen, kapazität, volumen, inhalt, füllmenge > liter, beladung
  abstand, platz, freiraum > belüftung
  maximal, höchstens, max, höchste
  minimal, mindestens, min
  dauer, dauern, lange > zeit, minuten
  schnell, kurz, express
  urlaub, ferien, abwesenheit, verreisen, wegfahren, reise > längere zeit
  umzug, umziehen, transport, transportieren
  entsorgen, wegwerfen, wegschmeißen, entsorgung, recycling > altgerät, müll
  garantie, gewährleistung
  kundendienst, service, hotline, techniker, reparatur, reparieren
  handy, smartphone, telefon, mobilgerät
  wlan, wifi, wi fi > netzwerk, internet
  fernseher, tv, fernsehgerät
  sender, kanal > programm
  aktualisieren, update, aktualisierung
  nicht warm, nicht heiß, bleibt kalt, heizt nicht > erwärmt, temperatur
  geht nicht, startet nicht, funktioniert nicht, läuft nicht, reagiert nicht, nicht angehen, anspringen nicht, tot > nicht starten
  kein wasser > wasserzulauf, wasserhahn
  wasser steht, restwasser > abpumpen, ablauf
  sicherung, schutzschalter, fi > auslösen
  scheibe, fenster, sichtfenster, glas > tür
  schimmel, stockflecken > geruch, reinigen
  rost, korrosion, rostflecken
  fett, fettig, öl > verschmutzung
  angebrannt, verbrannt, eingebrannt, verkrustet > dunkel, hartnäckig
  roh, nicht gar, nicht durch > garzeit
  ungleichmäßig > gleichmäßig, umrühren, wenden
  überlaufen, überkochen, spritzen, verschütten
  knittern, falten, zerknittert > bügeln, knitterschutz
  flusen, fusseln, haare
  schleudern, schleuderdrehzahl, drehzahl, umdrehungen
  vergessen, nachlegen > hinzufügen
  bettdecke, decke, daunen, bettwäsche
  weichspüler, pflegemittel
  klarspüler, glanzspüler
  besteck, messer, gabel
  schief, wackelig, kippeln > ausrichten, füße, waagerecht
  türanschlag, scharnier, tür wechseln
  wässrig, dünn, schwach > stärke, mahlgrad
  milchschaum, aufschäumen
  mahlwerk, mühle > mahlgrad
  dunkel, hell, helligkeit
  lauter, leiser > lautstärke
  saugkraft, saugleistung
  heizung, heizkörper > heizen
  kessel, heizkessel, therme, brenner > heizung, heizungsanlage
  zusammen, gleichzeitig, kombinieren, kombination, kombiniert
  hochdruckreiniger, dampfreiniger, dampfstrahler > wasserstrahl, abspritzen
  warmwasser, brauchwasser, heißwasser
  winter, frost, einfrieren > frostschutz, einwinterung
  einwintern, einwinterung, überwintern, überwinterung, winterfest > winter, frost
  sparen, sparsam, eco, öko > energie, verbrauch
  brand, feuer, brennen, flammen > rauch
  seriennummer, typenschild, modellnummer
  ersatzteil, zubehör
  hemd, hose, pullover, handtuch > wäsche, textilien
  hähnchen, huhn, pute > geflügel, fleisch
  empfang, bildstörung, flimmern, rauschen > störung
  spielen, herumspielen > kindersicherung
`;
